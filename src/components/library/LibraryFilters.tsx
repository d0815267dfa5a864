import { Choice } from '@/components/common/Choice';
import { Flow } from '@/components/common/Flow';
import { LEVEL_ORDER, LEVELS } from '@/data/levels';
import type { LibraryFilter } from '@/logic/library';
import { toggled } from '@/logic/order';
import { ActivitySearch } from './ActivitySearch';

type Props = { filter: LibraryFilter; found: number; onChange: (filter: LibraryFilter) => void };

export function LibraryFilters({ filter, found, onChange }: Props) {
  return (
    <>
      <ActivitySearch query={filter.query} found={found} onChange={(query) => onChange({ ...filter, query })} />
      <Flow role="group" aria-label="Show only">
        {LEVEL_ORDER.map((level) => (
          <Choice
            key={level}
            role="checkbox"
            label={LEVELS[level].label}
            checked={filter.levels.includes(level)}
            onPress={() => onChange({ ...filter, levels: toggled(filter.levels, level) })}
          />
        ))}
        <Choice
          role="checkbox"
          label="Favorites"
          checked={filter.favoritesOnly}
          onPress={() => onChange({ ...filter, favoritesOnly: !filter.favoritesOnly })}
        />
      </Flow>
    </>
  );
}
