<resources>
    <color name="window_background">#0E1116</color>
    <color name="text_cursor">#C8F250</color>
</resources>
