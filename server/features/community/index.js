export function community() {}
