import { useEffect, useState } from 'react';
import Spinner from '../../../src/components/Spinner';
import { useStableCallback } from '../../../src/hooks/useStableCallback';
import { renderPdfPages } from './pdfPages';

// A browser scales an image down more smoothly than a canvas.
const convertToImage = (canvas) => ({ src: canvas.toDataURL(), alt: canvas.ariaLabel });

const PdfView = ({ uri, onError }) => {
    const [images, setImages] = useState(null);
    const handleError = useStableCallback(onError);
    useEffect(() => {
        fetch(uri)
            .then(async (response) => renderPdfPages(await response.blob()))
            .then((canvases) => setImages(canvases.map(convertToImage)), handleError);
    }, [uri, handleError]);
    return (
        <div tabIndex={0} className="absolute inset-0 overflow-auto">
            <div className="mx-auto grid max-w-[820px] gap-3 p-3">
                {images?.map((image, index) => (
                    <img key={index} className="w-full border border-border" {...image} />
                )) ?? <Spinner size="large" />}
            </div>
        </div>
    );
};

export default PdfView;
