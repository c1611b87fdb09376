export interface ShopRoutes {
  Shop: undefined;
}
