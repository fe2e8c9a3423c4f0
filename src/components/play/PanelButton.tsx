import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../controls/Button';
import type { PanelPath } from './playLayout';

interface PanelButtonProps extends Omit<ButtonProps, 'onPress' | 'children'> {
  path: PanelPath;
  children?: (isOpen: boolean) => ReactNode;
}

/** Opens the panel at `path`, or closes it when it is open. */
export function PanelButton({ path, children, ...buttonProps }: PanelButtonProps): ReactNode {
  const isOpen = usePathname() === path;
  // Not `replace`, which mounts a second Play screen if another finger has just opened Sessions.
  return (
    <Button
      aria-expanded={isOpen}
      isActive={isOpen}
      onPress={() => router.dismissTo(isOpen ? '/' : path)}
      {...buttonProps}
    >
      {children?.(isOpen)}
    </Button>
  );
}
