import { useDatabaseQuery, useServiceMutation } from '@/hooks/use-database';
import { listRoleSettings } from '@/services/ministry/role-repository';
import {
  removeRoleSetting,
  saveDefaultRole,
  saveRoleSetting,
} from '@/services/ministry/role-service';

export function useRoleSettings() {
  return useDatabaseQuery({
    queryKey: ['roleSettings'],
    topics: ['ministry'],
    read: listRoleSettings,
  });
}

export function useSaveDefaultRole() {
  return useServiceMutation(saveDefaultRole);
}

export function useSaveRoleSetting() {
  return useServiceMutation(saveRoleSetting);
}

export function useRemoveRoleSetting() {
  return useServiceMutation(removeRoleSetting);
}
