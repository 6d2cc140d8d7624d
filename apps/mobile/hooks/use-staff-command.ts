import type { RouteName } from '@ponleu/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCommand, type Command } from '@/hooks/use-command';

/**
 * A command on a record that staff share. It also refetches the screen after a failure, since a
 * colleague may have changed the record first.
 */
export function useStaffCommand<Name extends RouteName>(name: Name): Command<Name> {
  const queryClient = useQueryClient();
  const command = useCommand(name);
  useEffect(() => {
    if (command.error) void queryClient.invalidateQueries();
  }, [command.error, queryClient]);
  return command;
}
