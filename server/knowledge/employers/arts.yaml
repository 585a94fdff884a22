# Well-known employers in arts and culture, by industry.
arts:
  - { name: Arts Council England, domain: artscouncil.org.uk }
  - { name: National Endowment for the Arts }
  - { name: Southbank Centre }
  - { name: Barbican Centre }
museums:
  - { name: Smithsonian, aka: [Smithsonian Institution], domain: si.edu }
  - { name: The Metropolitan Museum of Art, aka: [The Met], domain: metmuseum.org }
  - { name: Museum of Modern Art, aka: [MoMA], domain: moma.org }
  - { name: British Museum }
  - { name: Tate, aka: [Tate Modern], domain: tate.org.uk }
  - { name: Victoria and Albert Museum, aka: [V&A], domain: vam.ac.uk }
  - { name: Louvre }
  - { name: Rijksmuseum }
  - { name: Guggenheim Museum }
  - { name: J. Paul Getty Trust, domain: getty.edu }
  - { name: English Heritage }
  - { name: Centre Pompidou }
  - { name: Art Institute of Chicago }
galleries:
  - { name: Christie's, domain: christies.com }
  - { name: Sotheby's, domain: sothebys.com }
  - { name: Bonhams, domain: bonhams.com }
  - { name: Gagosian, domain: gagosian.com }
  - { name: Hauser & Wirth }
  - { name: David Zwirner }
  - { name: White Cube }
performing-arts:
  - { name: Royal Shakespeare Company }
  - { name: National Theatre }
  - { name: Lincoln Center }
  - { name: Metropolitan Opera }
  - { name: Cirque du Soleil }
  - { name: Carnegie Hall }
  - { name: Sydney Opera House }
  - { name: Kennedy Center }
  - { name: Sadler's Wells }
festivals:
  - { name: SXSW, aka: [South by Southwest], domain: sxsw.com }
  - { name: Sundance Institute, aka: [Sundance Film Festival], domain: sundance.org }
  - { name: Edinburgh Festival Fringe }
  - { name: Glastonbury Festival }
  - { name: Toronto International Film Festival, aka: [TIFF] }
  - { name: Berlinale }
  - { name: Tomorrowland }
