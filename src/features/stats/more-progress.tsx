import ChartColumn from 'lucide-react-native/icons/chart-column';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Weight from 'lucide-react-native/icons/weight';
import { memo, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Row, useIsCramped } from '../../ui/layout';
import { themedStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useAppNavigation } from '../navigation/routes';

const LINKS = [
  { screen: 'WeeklyOverview', label: 'Weekly overview', icon: ChartColumn },
  { screen: 'SkillJourneys', label: 'Skill journeys', icon: TrendingUp },
  { screen: 'Records', label: 'Records', icon: Trophy },
  { screen: 'BodyWeight', label: 'Body weight', icon: Weight },
] as const;

export const MoreProgress = memo(function MoreProgress(): ReactNode {
  const styles = useStyles();
  const cramped = useIsCramped();
  const navigation = useAppNavigation();
  return (
    <Row wrap role="navigation" aria-label="More progress" style={styles.links}>
      {LINKS.map(({ screen, ...link }) => (
        <Button
          key={screen}
          {...link}
          small
          style={[styles.link, cramped && styles.wide]}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Row>
  );
});

const useStyles = themedStyles((colours) => ({
  links: { alignItems: 'stretch' },
  link: {
    flexGrow: 1,
    flexBasis: '45%',
    justifyContent: 'flex-start',
    gap: space.sm,
    backgroundColor: colours.card,
  },
  wide: { flexBasis: '100%' },
}));
