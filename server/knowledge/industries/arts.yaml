# Arts and culture: museums, galleries, stages and festivals.
- id: arts
  name: Arts and culture
  one: an arts organisation
  field: the arts
  near: [media, nonprofits]
  names: [arts and culture, the arts, arts organization, cultural institution, cultural sector, creative industries, arts sector, artists and writers]
  cues: [arts center, arts council, cultural center, center for the arts, kulturhaus, centro cultural]
  hints: [arts, culture, cultural]
  terms: [artist residency, arts funding, public art, exhibition, patron, audience development, cultural heritage, artist commission, community arts, open call]
  buyers: [curator, operations]

- id: museums
  name: Museums
  parent: arts
  one: a museum or heritage site
  field: museum work
  near: [galleries, attractions, libraries]
  names: [museums, heritage site, museums historical sites and zoos, museums and institutions, historical sites, science center, art museum]
  cues: [museum, musee, museo, museu, historical society, heritage center, science center, national gallery, planetarium, historic site, kunsthalle, heritage trust]
  hints: [heritage, collection, castle]
  terms: [permanent collection, artifact, touring exhibition, curatorial, object conservation, docent, accession, interpretation, audio guide, provenance]
  buyers: [curator]

- id: galleries
  name: Galleries
  parent: arts
  one: an art gallery or auction house
  field: the art market
  near: [museums]
  names: [galleries, art gallery, auction house, art dealer, fine art, art market, retail art dealers, commercial gallery]
  cues: [gallery, galerie, galeria, galleria d arte, fine art, auctioneers, auctions, contemporary art, art advisory]
  hints: [art, contemporary, projects]
  terms: [contemporary art, art fair, solo show, art collector, painting, sculpture, provenance, emerging artist, private view, limited edition print]
  buyers: [curator]

- id: performing-arts
  name: Performing arts
  parent: arts
  one: a performing arts organisation
  field: the performing arts
  near: [music, venues]
  names: [performing arts, theater, theater company, orchestra, opera, dance company, ballet, performing arts and spectator sports, opera house]
  cues: [theater, orchestra, symphony, philharmonic, opera, ballet, playhouse, dance company, performing arts, teatro, repertory, choir, ensemble, circus, concert hall, dance]
  hints: [stage, players, comedy]
  terms: [rehearsal, stage production, choreography, playwright, musical, concert season, repertoire, touring show, box office, opening night]

- id: festivals
  name: Festivals
  parent: arts
  one: a festival
  field: running festivals
  near: [events, music]
  names: [festivals, music festival, film festival, arts festival, literary festival, biennale]
  cues: [festival, fest, biennale, biennial, film festival, music festival, festspiele]
  hints: [fringe, carnival]
  terms: [lineup, headliner, festival programming, wristband, main stage, film submission, festival pass, premiere, campsite, artist liaison]
  buyers: [event-planner]
