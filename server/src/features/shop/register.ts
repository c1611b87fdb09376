import type { FeatureHost } from '../../core';

export function registerShop(_host: FeatureHost): void {}
