# Well-known employers in real estate, by industry.
property-development:
  - { name: Hines, domain: hines.com }
  - { name: Related Companies, domain: related.com }
  - { name: Tishman Speyer, domain: tishmanspeyer.com }
  - { name: Lendlease, domain: lendlease.com }
  - { name: Emaar }
  - { name: Berkeley Group }
  - { name: Mirvac, domain: mirvac.com }
  - { name: Stockland }
  - { name: DLF }
  - { name: Trammell Crow }
  - { name: Mitsui Fudosan }
  - { name: Sun Hung Kai Properties }
  - { name: Aldar }
property-management:
  - { name: Greystar, domain: greystar.com }
  - { name: FirstService Residential }
  - { name: Vonovia }
  - { name: Associa }
  - { name: Bozzuto, domain: bozzuto.com }
  - { name: Public Storage }
  - { name: Unite Students }
  - { name: FirstPort }
estate-agencies:
  - { name: Keller Williams }
  - { name: RE/MAX, aka: [Remax] }
  - { name: Coldwell Banker }
  - { name: Century 21 }
  - { name: Compass Real Estate }
  - { name: Sotheby's International Realty }
  - { name: Redfin, domain: redfin.com }
  - { name: eXp Realty }
  - { name: Douglas Elliman, domain: elliman.com }
  - { name: Berkshire Hathaway HomeServices }
  - { name: Foxtons, domain: foxtons.co.uk }
  - { name: Connells }
  - { name: Ray White, domain: raywhite.com }
  - { name: Engel & Völkers }
  - { name: Royal LePage }
commercial-property:
  - { name: CBRE, domain: cbre.com }
  - { name: JLL, aka: [Jones Lang LaSalle], domain: jll.com }
  - { name: Cushman & Wakefield, aka: [Cushman], domain: cushwake.com }
  - { name: Colliers, domain: colliers.com }
  - { name: Savills, domain: savills.com }
  - { name: Knight Frank, domain: knightfrank.com }
  - { name: Newmark, domain: nmrk.com }
  - { name: Marcus & Millichap }
  - { name: Avison Young, domain: avisonyoung.com }
  - { name: Prologis, domain: prologis.com }
  - { name: Simon Property Group, domain: simon.com }
  - { name: British Land, domain: britishland.com }
  - { name: Landsec, domain: landsec.com }
  - { name: Segro, domain: segro.com }
  - { name: Unibail-Rodamco-Westfield, aka: [Westfield] }
  - { name: BXP, aka: [Boston Properties] }
social-housing:
  - { name: Clarion Housing }
  - { name: Peabody Trust }
  - { name: L&Q }
  - { name: Places for People }
  - { name: Notting Hill Genesis }
  - { name: New York City Housing Authority, aka: [NYCHA] }
  - { name: Mercy Housing }
coworking:
  - { name: WeWork, domain: wework.com }
  - { name: IWG, aka: [Regus] }
  - { name: Industrious }
  - { name: Impact Hub }
proptech:
  - { name: Zillow, domain: zillowgroup.com }
  - { name: Rightmove, domain: rightmove.co.uk }
  - { name: Zoopla }
  - { name: CoStar, domain: costar.com }
  - { name: Opendoor, domain: opendoor.com }
  - { name: Yardi, domain: yardi.com }
  - { name: AppFolio, domain: appfolio.com }
  - { name: RealPage, domain: realpage.com }
  - { name: REA Group }
