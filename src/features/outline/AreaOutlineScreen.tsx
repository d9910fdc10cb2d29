import { type ReactElement, useState } from 'react';
import type { Area } from '../../domain/areas/Area';
import type { AreasScreenProps } from '../../navigation/routes';
import { getAreaSummary } from '../../services/areas/areaQueries';
import { getCollapsedTaskIds } from '../../services/outline/collapsedTaskIds';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { IconButton } from '../../ui/primitives/IconButton';
import { Screen } from '../../ui/primitives/Screen';
import { ScreenHeader } from '../../ui/primitives/ScreenHeader';
import { AreaMenu } from '../areas';
import { useQuickAddDefaults } from '../quick-add';
import { QueryFallback, useServiceQuery } from '../session';
import { OutlineList } from './OutlineList';

/** A link from Task Detail can change `areaId` in place, and the key then resets the screen's state. */
export function AreaOutlineScreen(props: AreasScreenProps<'AreaOutline'>): ReactElement {
  return <AreaOutline key={props.route.params.areaId} {...props} />;
}

function AreaOutline({ navigation, route }: AreasScreenProps<'AreaOutline'>): ReactElement {
  const { areaId } = route.params;
  const { data: summary, isError } = useServiceQuery(['areaSummary', areaId], (context) =>
    getAreaSummary(context, areaId),
  );
  const { data: collapsedIds } = useServiceQuery(['collapsedTaskIds', areaId], getCollapsedTaskIds);
  const [menuArea, setMenuArea] = useState<Area | null>(null);
  const [isListTitleHidden, setIsListTitleHidden] = useState(false);
  useQuickAddDefaults(summary === null ? {} : { areaId });

  function renderContent(): ReactElement {
    if (summary === null) {
      return (
        <EmptyState icon="folder" title="This area no longer exists" message="Go back to see your areas." />
      );
    }
    if (isError || !summary || !collapsedIds) return <QueryFallback isError={isError} />;
    return (
      <OutlineList
        summary={summary}
        initialCollapsedIds={collapsedIds}
        onTitleHiddenChange={setIsListTitleHidden}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={isListTitleHidden ? summary?.area.name : undefined}
        onBack={() => navigation.popTo('Areas')}
        trailing={
          summary && (
            <IconButton
              icon="more-horizontal"
              label="Area options"
              onPress={() => setMenuArea(summary.area)}
            />
          )
        }
      />
      {renderContent()}
      <AreaMenu
        area={menuArea}
        onClose={() => setMenuArea(null)}
        onArchived={() => navigation.popTo('Areas')}
      />
    </Screen>
  );
}
