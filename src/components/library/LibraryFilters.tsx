import { Row } from '@/components/layout/Row';
import { ChoiceChip } from '@/components/ui/ChipGroup';
import { LEVEL_ORDER, LEVELS } from '@/data/levels';
import type { LibraryFilter } from '@/logic/library';
import { toggled } from '@/logic/order';
import { ActivitySearch } from './ActivitySearch';

type Props = { filter: LibraryFilter; found: number; onChange: (filter: LibraryFilter) => void };

export function LibraryFilters({ filter, found, onChange }: Props) {
  return (
    <>
      <ActivitySearch query={filter.query} found={found} onChange={(query) => onChange({ ...filter, query })} />
      <Row role="group" aria-label="Show only">
        {LEVEL_ORDER.map((level) => (
          <ChoiceChip
            key={level}
            role="checkbox"
            label={LEVELS[level].label}
            checked={filter.levels.includes(level)}
            onPress={() => onChange({ ...filter, levels: toggled(filter.levels, level) })}
          />
        ))}
        <ChoiceChip
          role="checkbox"
          label="Favorites"
          checked={filter.favoritesOnly}
          onPress={() => onChange({ ...filter, favoritesOnly: !filter.favoritesOnly })}
        />
      </Row>
    </>
  );
}
