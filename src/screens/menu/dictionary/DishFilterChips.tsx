import EyeOff from 'lucide-react-native/icons/eye-off';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipScroller } from '../../../components/ChipScroller';
import { SearchSheet } from '../../../components/form/SearchSheet';
import { hasRestrictions } from '../../../domain/allergens/formatRestrictions';
import type { DishFilters } from '../../../domain/dishSearch/filterDishes';
import { COURSES, CUISINES } from '../../../domain/menu/dictionary';
import { useStores } from '../../../hooks/useStores';
import { COURSE_NAMES, CUISINE_NAMES } from '../dishLabels';

const ANY_OPTION = { id: 'any', title: 'Any' } as const;
const CUISINE_OPTIONS = [ANY_OPTION, ...CUISINES.map(id => ({ id, title: CUISINE_NAMES[id] }))];
const COURSE_OPTIONS = [ANY_OPTION, ...COURSES.map(id => ({ id, title: COURSE_NAMES[id] }))];

interface DishFilterChipsProps {
  filters: DishFilters;
  onChange: (filters: DishFilters) => void;
}

export const DishFilterChips = observer(function DishFilterChips({ filters, onChange }: DishFilterChipsProps) {
  const { trip } = useStores().tripStore;
  const [openSheet, setOpenSheet] = useState<'cuisine' | 'course' | null>(null);
  const { cuisine, course, hidesFlagged } = filters;
  return (
    <>
      <ChipScroller>
        <Chip
          role="button"

          label={cuisine ? CUISINE_NAMES[cuisine] : 'Cuisine'}
          isSelected={cuisine !== null}
          onPress={() => setOpenSheet('cuisine')}
        />
        <Chip
          role="button"

          label={course ? COURSE_NAMES[course] : 'Course'}
          isSelected={course !== null}
          onPress={() => setOpenSheet('course')}
        />
        {hasRestrictions(trip) && (
          <Chip
            role="checkbox"
            icon={EyeOff}
            label="Hide flagged"
            isSelected={hidesFlagged}
            onPress={() => onChange({ ...filters, hidesFlagged: !hidesFlagged })}
          />
        )}
      </ChipScroller>
      {openSheet === 'cuisine' && (
        <SearchSheet
          title="Cuisine"
          searchLabel="Search cuisines"
          options={CUISINE_OPTIONS}
          selectedId={cuisine ?? 'any'}
          onSelect={id => onChange({ ...filters, cuisine: id === 'any' ? null : id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'course' && (
        <SearchSheet
          title="Course"
          searchLabel="Search courses"
          options={COURSE_OPTIONS}
          selectedId={course ?? 'any'}
          onSelect={id => onChange({ ...filters, course: id === 'any' ? null : id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
});
