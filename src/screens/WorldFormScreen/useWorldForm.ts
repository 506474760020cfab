import {zodResolver} from '@hookform/resolvers/zod';
import {useAtomValue} from 'jotai';
import {useForm} from 'react-hook-form';

import {worldsAtom} from '@/atoms/database';
import {isWorldNameTaken} from '@/domain/worlds/isWorldNameTaken';
import {worldSchema} from '@/models/world';

/** `world` is undefined when the form creates a world. */
export function useWorldForm(worldId: string | undefined) {
  const worlds = useAtomValue(worldsAtom);
  const world = worlds.find(({id}) => id === worldId);
  const otherWorlds = worlds.filter(({id}) => id !== worldId);
  const schema = worldSchema
    .pick({name: true, edition: true})
    .refine(({name}) => !isWorldNameTaken(name, otherWorlds), {
      path: ['name'],
      error: 'You already have a world with this name.',
    });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {name: world?.name ?? '', edition: world?.edition ?? 'java'},
  });
  return {world, form};
}
