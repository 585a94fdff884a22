# Arts and culture: museums, galleries, stages and festivals.
- id: arts
  name: Arts and culture
  one: an arts organisation
  field: the arts
  near: [media, nonprofits]
  names: [arts and culture, the arts, arts organization, cultural institution, cultural sector, creative industries, arts sector, artists and writers, arts, arts nonprofit, arts charity, arts center, cultural organization, arts and crafts, arts venue]
  cues: [arts center, arts council, cultural center, center for the arts, kulturhaus, centro cultural]
  hints: [arts, culture, cultural]
  terms: [artist residency, arts funding, public art, exhibition, patron, audience development, cultural heritage, artist commission, community arts, open call, visual arts, arts education, arts programming, creative placemaking, cultural policy, cultural exchange, arts grant, participatory art, mural, art installation, artist studios, open studios, art classes, printmaking, folk art, indigenous art, digital art, street art, performance art, creative writing, poetry, arts patron, arts outreach, cultural programming, creative practice, artist collective, arts access, handmade crafts, art prize, creative economy]
  buyers: [curator, operations]

- id: museums
  name: Museums
  parent: arts
  one: a museum or heritage site
  field: museum work
  near: [galleries, attractions, libraries]
  names: [museums, heritage site, museums historical sites and zoos, museums and institutions, historical sites, science center, art museum, historic house, history museum, science museum, childrens museum, heritage organization, heritage sector]
  cues: [museum, musee, museo, museu, historical society, heritage center, science center, national gallery, planetarium, historic site, kunsthalle, heritage trust]
  hints: [heritage, collection, castle]
  terms: [permanent collection, artifact, touring exhibition, curatorial, object conservation, docent, accession, interpretation, audio guide, provenance, collections management, collections care, museum exhibit, exhibit design, interactive exhibit, special exhibition, gallery talk, museum education, museum shop, display case, art handling, loan agreement, deaccession, repatriation, natural history, antiquities, archaeology, local history, living history, oral history, historic preservation, listed building, world heritage, visitor engagement, wall text, fossils, decorative arts, collection storage, heritage interpretation, museum membership]
  buyers: [curator, museum-director]

- id: galleries
  name: Galleries
  parent: arts
  one: an art gallery or auction house
  field: the art market
  near: [museums]
  names: [galleries, art gallery, auction house, art dealer, fine art, art market, retail art dealers, commercial gallery, auctioneer, art advisory, contemporary gallery, art world]
  cues: [gallery, galerie, galeria, galleria d arte, fine art, auctioneers, auctions, contemporary art, art advisory]
  hints: [art, contemporary, projects]
  terms: [contemporary art, art fair, solo show, art collector, sculpture, provenance, emerging artist, private view, limited edition print, oil painting, original art, artwork, modern art, old masters, works on paper, fine art prints, group show, represented artists, artist estate, primary market, art auction, hammer price, buyers premium, art appraisal, art valuation, art collecting, art sales, viewing room, art basel, frieze, catalogue raisonne, art shipping, picture framing, collectibles, art consultancy, corporate art, art authentication, gallerist, vernissage]
  buyers: [curator, gallerist]

- id: performing-arts
  name: Performing arts
  parent: arts
  one: a performing arts organisation
  field: the performing arts
  near: [music, venues]
  names: [performing arts, theater, theater company, orchestra, opera, dance company, ballet, performing arts and spectator sports, opera house, circuses and magic shows, symphony, choir, comedy club, dance studio, dance school, broadway, west end, regional theater]
  cues: [theater, orchestra, symphony, philharmonic, opera, ballet, playhouse, dance company, performing arts, teatro, repertory, choir, ensemble, circus, concert hall, dance]
  hints: [stage, players, comedy]
  terms: [rehearsal, stage production, choreography, playwright, musical, concert season, repertoire, touring show, box office, opening night, musical theater, live performance, live theater, new plays, drama, contemporary dance, classical music, chamber music, choral, recital, stand up comedy, improv, cabaret, pantomime, puppetry, circus, stagecraft, set design, stage lighting, stage management, dramaturgy, matinee, black box, youth theater, shakespeare, libretto, soloist, season subscription, dance classes, off broadway]
  buyers: [theatre-producer]

- id: festivals
  name: Festivals
  parent: arts
  one: a festival
  field: running festivals
  near: [events, music]
  names: [festivals, music festival, film festival, arts festival, literary festival, biennale, food festival, book festival, festival organizer, fringe festival]
  cues: [festival, fest, biennale, biennial, film festival, music festival, festspiele]
  hints: [fringe, carnival]
  terms: [lineup, headliner, festival programming, wristband, main stage, film submission, festival pass, premiere, campsite, artist liaison, festival site, festival season, festival goers, festival circuit, festival sponsorship, weekend pass, artist booking, stage times, open air concert, street fair, county fair, carnival, parade, fringe show, official selection, jury prize, audience award, film screening, author talks, jazz festival, folk festival, comedy festival, beer festival, food vendors, crowd management, festival volunteers, boutique camping, cashless wristband, guest programmer]
  buyers: [event-planner]
