import { useQuery } from '@tanstack/react-query';

import { getAssetsQuery } from '../../api/runs';
import { matchesSearch } from '../../utils/textSearch';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';

const MAX_SUGGESTION_COUNT = 8;

export function useAssetSuggestions(typedText: string): string[] {
  const { data: assets = [] } = useQuery(getAssetsQuery(useCurrentEcosystem().id));
  if (assets.includes(typedText.trim())) return [];
  return assets.filter((asset) => matchesSearch(asset, typedText)).slice(0, MAX_SUGGESTION_COUNT);
}
