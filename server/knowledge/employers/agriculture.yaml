# Well-known employers in agriculture, by industry.
farms:
  - { name: Dyson Farming }
crop-farms:
  - { name: Grimmway Farms }
  - { name: Adecoagro }
  - { name: SLC Agrícola }
dairy-farms:
  - { name: Fair Oaks Farms }
livestock-farms:
  - { name: King Ranch }
  - { name: Australian Agricultural Company, aka: [AACo] }
  - { name: Cal-Maine Foods }
  - { name: Aviagen }
horticulture:
  - { name: Costa Farms }
  - { name: Gotham Greens }
  - { name: AeroFarms }
  - { name: Ball Horticultural }
  - { name: NatureSweet }
orchards:
  - { name: Driscoll's, domain: driscolls.com }
  - { name: Zespri, domain: zespri.com }
  - { name: Sunkist }
  - { name: Stemilt }
  - { name: Dole }
  - { name: Chiquita }
  - { name: Blue Diamond Growers }
farm-supplies:
  - { name: Corteva, domain: corteva.com }
  - { name: Syngenta, domain: syngenta.com }
  - { name: Nutrien, aka: [Nutrien Ag Solutions], domain: nutrien.com }
  - { name: Yara, domain: yara.com }
  - { name: The Mosaic Company }
  - { name: CF Industries }
  - { name: Bayer Crop Science, aka: [Monsanto], partOf: Bayer }
  - { name: FMC Corporation, domain: fmc.com }
  - { name: UPL }
  - { name: KWS, domain: kws.com }
  - { name: Growmark }
  - { name: Wilbur-Ellis }
  - { name: Helena Agri-Enterprises }
  - { name: Alltech, domain: alltech.com }
  - { name: Nutreco }
  - { name: Elders }
  - { name: Mole Valley Farmers }
  - { name: BayWa }
  - { name: ForFarmers }
farm-machinery:
  - { name: John Deere, aka: [Deere & Company, Deere], domain: johndeere.com }
  - { name: AGCO, aka: [Massey Ferguson, Fendt], domain: agcocorp.com }
  - { name: CNH, aka: [CNH Industrial, Case IH, New Holland] }
  - { name: Kubota }
  - { name: Claas, domain: claas.com }
  - { name: DeLaval, domain: delaval.com }
  - { name: Lely, domain: lely.com }
  - { name: Netafim, domain: netafim.com }
agtech:
  - { name: Indigo Ag }
  - { name: Farmers Business Network, aka: [FBN] }
  - { name: The Climate Corporation }
  - { name: Pivot Bio }
  - { name: CropX }
  - { name: DeHaat }
grain-trading:
  - { name: Cargill, domain: cargill.com }
  - { name: Archer Daniels Midland, aka: [ADM], domain: adm.com }
  - { name: Bunge, domain: bunge.com }
  - { name: Louis Dreyfus Company, aka: [Louis Dreyfus], domain: ldc.com }
  - { name: Olam }
  - { name: Viterra }
  - { name: COFCO }
  - { name: CHS Inc, domain: chsinc.com }
  - { name: GrainCorp }
  - { name: Wilmar }
  - { name: The Andersons }
  - { name: Scoular }
equine:
  - { name: Godolphin }
  - { name: Coolmore }
  - { name: The Jockey Club }
  - { name: Keeneland }
cannabis:
  - { name: Curaleaf, domain: curaleaf.com }
  - { name: Canopy Growth }
  - { name: Tilray }
  - { name: Trulieve }
  - { name: Green Thumb Industries }
  - { name: Cresco Labs }
