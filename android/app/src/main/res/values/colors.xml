<resources>
    <color name="window_background">#F4F6F8</color>
    <color name="text_cursor">#426B00</color>
    <color name="ic_launcher_background">#0E1116</color>
    <color name="bootsplash_background">#0e1116</color>
</resources>
