# Museums, visual arts, crafts and fashion.
- id: curator
  name: Curator
  plural: curators
  near: [gallerist, museum-director]
  titles: [curator, museum curator, art curator, assistant curator, independent curator, kurator, commissaire d'exposition, kuratorin, curador, curadora, curatrice, curatore, comisaria de exposiciones, conservateur de musée]
  heads: [chief curator]
  areas: [curatorial]
  at:
    - { industries: [museums, galleries], titles: [exhibition, keeper, exhibitions manager] }
  industries: [museums]
  duty: choose and interpret what goes on show
  leads: decide the exhibitions and what is acquired
  terms: [art acquisition, catalogue essay, contemporary art, biennale, museum collection, curating, group show, permanent collection, touring exhibition, wall text, studio visit, exhibition programme, modern art, decorative arts, curatorial research, artist commission, exhibition catalogue, art exhibition, retrospective exhibition]
  buys: [artwork, exhibition design]

- id: museum-director
  name: Museum director
  plural: museum directors
  near: [curator, chief-executive]
  titles: [museum director, museum manager, heritage manager, heritage site manager, museumsdirektor, directeur de musée, director de museo]
  at:
    - { industries: [museums], titles: [director, deputy director, general manager] }
  industries: [museums]
  duty: run museums and answer to their trustees
  leads: set a museum's programme and its budget
  terms: [museum accreditation, visitor numbers, capital campaign, cultural policy, museum governance, museum leadership, deaccession, repatriation, gallery redevelopment, heritage fund, historic house, museum expansion, aam accreditation, icom, museum trustees, blockbuster exhibition, cultural institution, heritage site]
  buys: [ticketing software, exhibition design, audio guides]

- id: conservator
  name: Conservator
  plural: conservators
  near: [curator, collections-registrar]
  titles: [conservator, art conservator, art restorer, paintings conservator, restorer, book conservator, furniture restorer, restaurator, restauratorin, restaurador, restauratore]
  areas: [art conservation]
  at:
    - { industries: [museums, galleries, libraries], titles: [conservation] }
  duty: preserve and restore artworks and objects
  terms: [art restoration, preventive conservation, condition report, varnish removal, pigment analysis, inpainting, paper conservation, textile conservation, objects conservation, relining, xrf, conservation treatment, painting restoration, gilding, collection care, antique restoration, fresco, damaged painting]

- id: collections-registrar
  name: Collections registrar
  plural: collections registrars
  near: [curator, archivist]
  titles: [collections registrar, museum registrar, art handler, art technician, preparator, museum technician]
  at:
    - { industries: [museums, galleries], titles: [registrar, collections, collections manager, technician] }
  industries: [arts]
  duty: track, move and care for collections
  terms: [accessioning, loan agreement, art shipping, art storage, outgoing loan, art handling, crating, condition checking, art installation, museum system, object handling, mount making, government indemnity, deaccession, collection inventory, facility report, art courier, provenance research]
  buys: [collections management software, art shipping, display cases]

- id: museum-educator
  name: Museum educator
  plural: museum educators
  near: [curator, teacher]
  titles: [museum educator, gallery educator, teaching artist, heritage interpreter, science communicator]
  areas: [museum education]
  at:
    - { industries: [museums, galleries], titles: [education, learning, educator, docent, public programs, interpretation] }
  duty: teach visitors and run public programmes
  terms: [school visit, gallery talk, family programme, public engagement, object based learning, docent training, field trip, handling session, gallery tour, living history, interpretive planning, informal learning, visual thinking strategies, science show, museum outreach, family workshop, planetarium, hands on exhibit]

- id: gallerist
  name: Gallerist
  plural: gallerists
  near: [curator]
  titles: [gallerist, art dealer, gallery owner, gallery director, gallery manager, art advisor, art adviser, art consultant, antique dealer, auctioneer, art appraiser, gallery assistant, galerist, galeriste, galerista, kunsthändler]
  at:
    - { industries: [galleries], titles: [director, owner, partner, specialist, dealer] }
  industries: [galleries]
  duty: sell art and advise its collectors
  leads: choose which artists are shown and sold
  terms: [art fair, art collector, gallery representation, consignment, art auction, art market, art basel, frieze, secondary market art, emerging artist, private view, art collection, old master, buy art, sell art, blue chip art, artist estate, art valuation, antiques]
  buys: [artwork, framing, art shipping]

- id: visual-artist
  name: Visual artist
  plural: visual artists
  near: [craftsperson, photographer, illustrator]
  titles: [visual artist, artist, fine artist, painter, sculptor, printmaker, muralist, installation artist, contemporary artist, artist in residence, portrait artist, street artist, calligrapher, künstler, künstlerin, artiste peintre, artista plástico, artista visual, kunstenaar, plasticien]
  duty: make original art to show and sell
  terms: [oil painting, sculpture, artist residency, art commission, solo show, public art, watercolour, acrylic painting, mixed media, mural, printmaking, etching, portrait commission, studio practice, life drawing, linocut, bronze casting, abstract painting, calligraphy]

- id: photographer
  name: Photographer
  plural: photographers
  near: [videographer]
  titles: [photographer, wedding photographer, portrait photographer, commercial photographer, fashion photographer, product photographer, food photographer, retoucher, fotograf, photographe, fotógrafo, fotógrafa, fotografin, fotograaf]
  areas: [photography]
  at:
    - { industries: [photography], titles: [owner] }
  industries: [photography]
  duty: shoot and edit photographs
  terms: [photo shoot, headshot, lightroom, studio lighting, retouching, product photography, portraiture, wedding photography, event photography, capture one, lifestyle shoot, packshot, photojournalism, family portrait, food photography, architectural photography, photo editing, brand photos, darkroom]
  buys: [cameras, photo printing, editing software]

- id: craftsperson
  name: Craftsperson
  plural: craftspeople
  near: [visual-artist]
  titles: [craftsperson, craftspeople, craftsman, artisan, potter, ceramicist, ceramic artist, glassblower, weaver, blacksmith, leatherworker, candle maker, luthier, instrument maker, textile artist, engraver, céramiste, ceramista, artesano, artigiano]
  duty: make objects by hand
  terms: [handmade, pottery, kiln, craft fair, weaving, etsy, ceramics, wheel thrown, stoneware, glaze, glassblowing, stained glass, leatherwork, hand forged, basketry, handcrafted, makers market, natural dye, candle making]

- id: furniture-maker
  name: Furniture maker
  plural: furniture makers
  is: craftsperson
  near: [carpenter]
  titles: [furniture maker, cabinet maker, cabinetmaker, woodworker, upholsterer, woodturner, boat builder, boatbuilder, shipwright, millworker, tischler, ébéniste, ebanista, meubelmaker, marceneiro]
  duty: make furniture and fine woodwork
  terms: [bespoke furniture, cabinetry, hardwood, upholstery, woodworking, dovetail, custom furniture, live edge, marquetry, french polishing, reupholstery, woodturning, custom cabinets, solid wood, mortise and tenon, wood finishing, millwork, dining table]
  buys: [timber, woodworking machinery]

- id: jeweller
  name: Jeweller
  plural: jewellers
  is: craftsperson
  near: [fashion-designer]
  titles: [jeweller, jeweler, goldsmith, silversmith, jewellery designer, jewelry designer, gemologist, gemmologist, watchmaker, diamond setter, diamantaire, goldschmied, joyero, bijoutier, joaillier, orafo, uhrmacher, horloger]
  industries: [jewellery]
  duty: design, make and value jewellery and watches
  terms: [gemstone, engagement ring, stone setting, diamond grading, fine jewellery, wedding band, lost wax, gia, lab grown diamond, ring resizing, bespoke jewellery, watch repair, horology, pavé, jewellery repair, sterling silver, custom ring, hallmarking]
  buys: [gemstones, precious metals]

- id: fashion-designer
  name: Fashion designer
  plural: fashion designers
  near: [garment-technologist, costume-designer]
  titles: [fashion designer, apparel designer, clothing designer, womenswear designer, menswear designer, knitwear designer, footwear designer, shoe designer, accessories designer, textile designer, bridal designer, couturier, milliner, modedesigner, modedesignerin, diseñadora de moda, diseñador de moda, stilista, styliste, estilista de moda, modeontwerper]
  areas: [fashion design, apparel design, textile design]
  at:
    - { industries: [fashion, textiles], titles: [designer, design director, head of design, creative director, print designer] }
  industries: [fashion]
  duty: design clothing, shoes and textiles
  leads: set each collection and choose its fabrics
  terms: [fashion collection, tech pack, ready to wear, fashion week, draping, womenswear, menswear, knitwear, couture, clo3d, fashion illustration, seasonal collection, clothing line, activewear, streetwear, toile, trend board, bridal gown]
  buys: [fabrics, trims, garment manufacturing]

- id: garment-technologist
  name: Garment technologist
  plural: garment technologists
  near: [fashion-designer, tailor]
  titles: [garment technologist, pattern cutter, pattern maker, patternmaker, textile technologist, textile engineer, fabric technologist, apparel product developer, garment merchandiser, sample maker, modéliste, patronista, modellista]
  at:
    - { industries: [fashion, textiles], titles: [technical designer, product developer, product development, production manager] }
  duty: turn designs into garments that factories can make
  terms: [tech pack, pattern grading, fit session, fabric testing, garment production, pattern cutting, size chart, gerber accumark, lectra, lab dip, fit sample, garment construction, colourfastness, marker making, spec sheet, cut and sew, pre production sample, seam]
  buys: [fabrics, garment manufacturing, pattern software]

- id: tailor
  name: Tailor
  plural: tailors
  is: craftsperson
  near: [fashion-designer]
  titles: [tailor, seamstress, dressmaker, sewing machinist, alterations specialist, cobbler, shoemaker, embroiderer, sastre, couturière, costurera, sarto, schneiderin, kleermaker]
  duty: make and alter clothes and shoes to fit
  terms: [bespoke suit, alterations, made to measure, sewing, hemming, tailoring, dressmaking, wedding dress alteration, savile row, embroidery, shirtmaking, shoe repair, custom suit, hand stitching, zip replacement, corsetry, overlocker, clothes mending]

- id: costume-designer
  name: Costume designer
  plural: costume designers
  near: [fashion-designer, production-designer]
  titles: [costume designer, costume supervisor, wardrobe supervisor, costume maker, costumier, wardrobe assistant]
  areas: [costume, wardrobe]
  duty: dress the cast of films and shows
  terms: [period costume, costume fitting, wardrobe continuity, costume hire, costume breakdown, costume design, costume making, quick change, costume plot, wardrobe department, costume shop, ageing and dyeing, stage costume, costume sketch, millinery, wig, cosplay, dressing actors]

- id: fashion-stylist
  name: Fashion stylist
  plural: fashion stylists
  near: [fashion-designer]
  titles: [fashion stylist, personal stylist, wardrobe stylist, personal shopper, image consultant, celebrity stylist]
  at:
    - { industries: [fashion, department-stores, photography, ecommerce], titles: [stylist] }
  duty: choose clothes for shoots and private clients
  terms: [lookbook, editorial shoot, capsule wardrobe, red carpet, personal styling, colour analysis, wardrobe edit, personal shopping, editorial styling, celebrity dressing, closet audit, style consultation, pulling samples, body shape, image makeover, fashion styling, outfit planning, dressing advice]

- id: fashion-model
  name: Fashion model
  plural: fashion models
  near: [actor]
  titles: [fashion model, runway model, fit model, commercial model, supermodel, catwalk model]
  at:
    - { industries: [fashion, talent-agencies], titles: [model] }
  duty: model clothes and products for brands
  terms: [catwalk, modelling agency, comp card, campaign shoot, test shoot, runway show, e commerce modelling, mother agency, editorial modelling, showroom modelling, plus size model, hand model, fashion week, swimwear shoot, fit modelling, lookbook, model posing, model casting]

- id: illustrator
  name: Illustrator
  plural: illustrators
  near: [visual-artist, graphic-designer, animator]
  titles: [illustrator, cartoonist, comic artist, concept artist, storyboard artist, ilustrador, ilustradora, illustratrice, illustrateur, illustratorin, caricaturist]
  areas: [illustration]
  duty: draw for books, brands and publications
  terms: [picture book, editorial illustration, procreate, character design, graphic novel, book cover, concept art, comic, line art, storyboard, digital painting, hand lettering, surface pattern, spot illustration, botanical illustration, manga, caricature, sketchbook]
