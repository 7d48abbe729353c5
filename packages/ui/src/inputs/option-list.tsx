import { useMemo, useState } from 'react';
import { Platform, type TextInputKeyPressEvent, View } from 'react-native';
import { Text } from '../content/text';
import { useHost } from '../host/host';
import { Rows } from '../lists/rows';
import { stepIndex } from '../lists/step-index';
import { PopoverRow } from '../overlays/popover-row';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { distance, search } from './search';
import { TextField } from './text-field';

const UNSEARCHED_OPTIONS_MAX = 8;
// Phones know no such role.
const LISTBOX: object = Platform.select({ web: { role: 'listbox' }, default: {} });

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, which is searched too. */
  detail?: string;
  /** Stands for the label in a table's cell. */
  short?: string;
}

interface OptionListProps<Value> {
  id: string;
  label: string;
  options: readonly Option<Value>[];
  chosen?: Option<Value>;
  query: string;
  onQuery(query: string): void;
  createLabel?: string;
  /** Without an option, the row that creates was picked. */
  onPick(option?: Option<Value>): void;
}

function closestFirst<Value>(options: readonly Option<Value>[], query: string) {
  if (query.trim() === '') return options;
  return search(options, query, ({ label, detail = '' }) => `${label} ${detail}`)
    .map((option) => ({ option, distance: distance(option.label, query) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ option }) => option);
}

export function OptionList<Value>({
  id,
  label,
  options,
  chosen,
  query,
  onQuery,
  createLabel,
  onPick,
}: OptionListProps<Value>) {
  const styles = useStyles();
  const { isOffice } = useTheme();
  const { word } = useHost();
  const found = useMemo(() => closestFirst(options, query), [options, query]);
  const [active, setActive] = useState(chosen && !query ? options.indexOf(chosen) : 0);
  const rowCount = found.length + (createLabel ? 1 : 0);
  const many = options.length > UNSEARCHED_OPTIONS_MAX;
  const rowProps = (index: number) => ({
    id: `${id}-${index}`,
    highlighted: isOffice && index === active,
    skipTab: isOffice,
    onPress: () => onPick(found[index]),
  });

  function pickActive() {
    if (active < rowCount) onPick(found[active]);
  }

  function steer(event: TextInputKeyPressEvent) {
    const { key } = event.nativeEvent;
    const next = stepIndex(key, active, rowCount);
    if (next === undefined && key !== 'Tab') return;
    event.preventDefault();
    if (next !== undefined) setActive(next);
    else if (found[active]) pickActive();
  }

  return (
    <>
      {(isOffice || many || query !== '') && (
        <View style={styles.search}>
          <TextField
            role="combobox"
            aria-expanded
            aria-controls={id}
            aria-activedescendant={active < rowCount ? `${id}-${active}` : undefined}
            label={word('search')}
            hideLabel
            placeholder={word('search')}
            icon="search"
            autoFocus={isOffice || query !== ''}
            autoComplete="off"
            autoCorrect={false}
            value={query}
            onChange={(text) => {
              onQuery(text);
              setActive(0);
            }}
            onKeyPress={isOffice ? steer : undefined}
            onSubmit={pickActive}
          />
        </View>
      )}
      <View style={[styles.list, many && !isOffice && styles.steady]}>
        {found.length === 0 && (
          <Text color="secondary" style={styles.noMatch}>
            {word('noMatch')}
          </Text>
        )}
        <Rows
          id={id}
          {...LISTBOX}
          aria-label={label}
          rows={found}
          keyOf={(option) => String(option.value)}
          shownIndex={Math.min(active, found.length - 1)}
          renderRow={(option, index) => (
            <PopoverRow
              role="option"
              aria-selected={option === chosen}
              label={option.label}
              detail={option.detail}
              {...rowProps(index)}
            />
          )}
        />
      </View>
      {createLabel ? (
        <View style={styles.create}>
          <PopoverRow label={createLabel} icon="add" color="action" {...rowProps(found.length)} />
        </View>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  search: { paddingTop: space(1), paddingHorizontal: space(isOffice ? 1 : 4) },
  list: { flexShrink: 1, paddingVertical: space(1) },
  // A sheet that shrank with each letter would move the search box under the thumb.
  steady: { height: (UNSEARCHED_OPTIONS_MAX + 0.5) * size.control },
  noMatch: { paddingVertical: space(2), paddingHorizontal: space(isOffice ? 3 : 4) },
  create: { paddingVertical: space(1), borderTopWidth: 1, borderColor: color.line },
}));
