import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import type { Format } from '../../domain/format/format';
import type { Settings } from '../../domain/settings/types';
import type { Day } from '../../domain/time/types';
import type { Services } from '../../ports/services';
import { provided } from '../../ui/provided';
import type { AppState, Runtime } from './app-state';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = (): Runtime => provided(use(RuntimeContext));

export const useServices = (): Services => useRuntime().services;

export function useAppState<Slice>(select: (state: AppState) => Slice): Slice {
  return useStore(useRuntime().state, select);
}

export const BasicsContext = createContext<Pick<AppState, 'catalogue' | 'format' | 'today'> | null>(
  null,
);

const useBasics = () => provided(use(BasicsContext));

export const useCatalogue = (): Catalogue => useBasics().catalogue;

export const useFormat = (): Format => useBasics().format;

export const useSettings = (): Settings => useAppState((state) => state.preferences.settings);

export const useToday = (): Day => useBasics().today;
