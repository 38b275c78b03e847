import { useState } from 'react';

import type { Person } from '../usePeopleSearch';

export function usePeopleSelection() {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function togglePerson({ userId }: Person) {
    setSelectedIds((ids) => (ids.includes(userId) ? ids.filter((id) => id !== userId) : [...ids, userId]));
  }

  return { selectedIds, togglePerson };
}
