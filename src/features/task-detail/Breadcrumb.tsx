import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '../../domain/areas/Area';
import type { Task } from '../../domain/tasks/Task';
import type { RootNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { AreaIcon } from '../tasks';
import { openTaskDetail } from './openTaskDetail';

interface BreadcrumbProps {
  area: Area;
  ancestors: readonly Task[];
}

export function Breadcrumb({ area, ancestors }: BreadcrumbProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();

  function openArea(): void {
    navigation.popTo('Tabs', {
      screen: 'AreasStack',
      params: { screen: 'AreaOutline', params: { areaId: area.id }, initial: false },
    });
  }

  return (
    <View style={styles.breadcrumb}>
      <PressableBase label={`Open ${area.name}`} onPress={openArea} style={styles.link}>
        <AreaIcon area={area} size="sm" />
        <Typography variant="label" tone="secondary" numberOfLines={1} style={styles.text}>
          {area.name}
        </Typography>
      </PressableBase>
      {ancestors.map(({ id, title }) => (
        <View key={id} style={styles.ancestor}>
          <Icon name="chevron-right" size="sm" tone="secondary" />
          <PressableBase
            label={`Open ${title}`}
            onPress={() => openTaskDetail(navigation, id)}
            style={styles.link}
          >
            <Typography variant="label" tone="secondary" numberOfLines={1} style={styles.text}>
              {title}
            </Typography>
          </PressableBase>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  breadcrumb: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginBottom: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  ancestor: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  link: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
