// expo-location's web watch mixes up its own ids with the browser's.
export function watchPosition({ onPosition, onRefusal }) {
  const id = navigator.geolocation.watchPosition(
    // maximumAge rules out a cached position, and browsers' timestamps vary in epoch.
    ({ coords }) => onPosition({ coords, timestamp: Date.now() }),
    (error) => error.code === error.PERMISSION_DENIED && onRefusal("denied"),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
}
