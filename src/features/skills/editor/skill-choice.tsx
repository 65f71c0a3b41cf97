import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { searchSkills } from '../../../domain/catalogue/search';
import type { Skill } from '../../../domain/catalogue/types';
import { Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { SearchField } from '../../../ui/search-field';
import { useCatalogue } from '../../app-state/hooks';
import { SkillThumbnail } from '../skill-thumbnail';

interface SkillChoiceProps {
  exceptId: string;
  onChoose: (skill: Skill) => unknown;
}

export function SkillChoice({ exceptId, onChoose }: SkillChoiceProps): ReactNode {
  const [search, setSearch] = useState('');
  const skills = searchSkills(useCatalogue(), search).filter(({ id }) => id !== exceptId);
  // The sheet would otherwise shrink, and move the field, with each letter typed.
  const { height: minHeight } = useWindowDimensions();
  return (
    <>
      <SearchField label="Search skills" value={search} onChange={setSearch} />
      <Stack style={{ minHeight }}>
        {skills.map((skill) => (
          <ListRow
            key={skill.id}
            title={skill.name}
            leading={<SkillThumbnail skill={skill} size={40} />}
            onPress={() => onChoose(skill)}
          />
        ))}
        {skills.length === 0 && <Notice message="No skill matches. Try another name." />}
      </Stack>
    </>
  );
}
