// Draws the pins over Natural Earth's country outlines, which the app server serves from the world-atlas package.
import { geoMercator, geoPath } from 'd3-geo';
import { once } from 'es-toolkit/function';
import { useEffect, useMemo, useState } from 'react';
import { feature } from 'topojson-client';
import { useTheme } from '../../src/theme/useTheme';

const loadCountries = once(async () => {
    const topology = await (await fetch('/atlas/countries-50m.json')).json();
    return feature(topology, topology.objects.countries);
});

const createProjection = ({ width, height }, { bounds, padding }) =>
    geoMercator()
        .fitExtent(
            [
                [padding.paddingLeft, padding.paddingTop],
                [width - padding.paddingRight, height - padding.paddingBottom],
            ],
            { type: 'MultiPoint', coordinates: [bounds.sw, bounds.ne] },
        )
        .clipExtent([
            [-2, -2],
            [width + 2, height + 2],
        ]);

const MapView = ({ size, viewport, pins, renderPin }) => {
    const { colors } = useTheme();
    const [countries, setCountries] = useState(null);
    useEffect(() => {
        loadCountries().then(setCountries);
    }, []);
    const projection = useMemo(() => createProjection(size, viewport), [size, viewport]);
    const outline = useMemo(() => geoPath(projection)(countries), [projection, countries]);
    return (
        <div aria-busy={!countries} className="absolute inset-0 bg-info-soft">
            <svg aria-hidden width={size.width} height={size.height}>
                <path d={outline} fill={colors.muted} stroke={colors.tertiary} strokeWidth={0.5} />
            </svg>
            {pins.map((pin) => {
                const [left, top] = projection([pin.lng, pin.lat]);
                return (
                    <div
                        key={pin.id}
                        className="pointer-events-none absolute w-max -translate-x-1/2 -translate-y-full"
                        style={{ left, top }}
                    >
                        {renderPin(pin)}
                    </div>
                );
            })}
        </div>
    );
};

export default MapView;
