import type { DateRange } from '@abt/core';
import { useEngineQuery } from '../../data/engine';

export const useStoreStatus = () =>
  useEngineQuery(['healthStore', 'status'], ({ healthStore }) => healthStore.status());

export const useHeartRateChart = (range: DateRange) =>
  useEngineQuery(['heartRate', range], ({ heartRate }) => heartRate.chart(range));
