import { useState, type ReactElement } from 'react';
import type { OutlineNode } from '../../domain/outline/outline';
import type { Task } from '../../domain/tasks/Task';
import { normalizeForSearch } from '../../domain/text/normalizeText';
import { listParentOptions } from '../../services/outline/listParentOptions';
import { ListSheet } from '../../ui/overlays/ListSheet';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { ListRow } from '../../ui/primitives/ListRow';
import { SearchField } from '../../ui/primitives/SearchField';
import { QueryFallback, useServiceQuery } from '../session';
import { AreaIcon } from '../tasks';
import type { PickerProps } from './PickerProps';

const NO_OPTION_TEXT = {
  title: 'Nothing to put it under',
  message: 'A parent is another open task with room for a level below it.',
};
const NO_MATCH_TEXT = { title: 'No tasks match', message: 'Try another word from its title.' };

interface ParentPickerProps extends Omit<PickerProps<string | null>, 'onChange'> {
  onChange: (parent: Task | null) => void;
  /** The area whose tasks are listed first. */
  areaId: string;
  /** The task that gets a parent, with its descendants. Omit for a new task. */
  subtree?: OutlineNode;
}

/** `value` is the id of the current parent. */
export function ParentPicker(props: ParentPickerProps): ReactElement | null {
  return props.isOpen ? <ParentSheet {...props} /> : null;
}

function ParentSheet({
  value,
  onChange,
  onClose,
  title = 'Parent',
  areaId,
  subtree,
}: ParentPickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const { data: options, isError } = useServiceQuery(['parentOptions', areaId, subtree?.task.id], (context) =>
    listParentOptions(context, areaId, subtree),
  );
  const isFiltered = searchText !== '';

  function selectParent(parent: Task | null): void {
    onChange(parent);
    onClose();
  }

  return (
    <ListSheet
      isOpen
      title={title}
      onClose={onClose}
      header={
        <SearchField label="Filter tasks" onChangeText={(text) => setSearchText(normalizeForSearch(text))} />
      }
      data={
        isFiltered
          ? options?.filter(({ task }) => normalizeForSearch(task.title).includes(searchText))
          : options
      }
      keyExtractor={({ task }) => task.id}
      renderItem={({ item: { task, area, ancestorTitles } }) => (
        <ListRow
          label={task.title}
          maxLabelLineCount={2}
          subtitle={[area.name, ...ancestorTitles].join(' › ')}
          leading={<AreaIcon area={area} />}
          isSelected={task.id === value}
          onPress={() => selectParent(task)}
        />
      )}
      ListHeaderComponent={
        isFiltered ? null : (
          <ListRow
            label="No parent"
            icon="minus-circle"
            isSelected={value === null}
            onPress={() => selectParent(null)}
          />
        )
      }
      ListEmptyComponent={
        options ? (
          <EmptyState icon="corner-down-right" {...(isFiltered ? NO_MATCH_TEXT : NO_OPTION_TEXT)} />
        ) : (
          <QueryFallback isError={isError} />
        )
      }
    />
  );
}
