# Well-known employers in natural resources, by industry.
mining:
  - { name: BHP, domain: bhp.com }
  - { name: Rio Tinto, domain: riotinto.com }
  - { name: Glencore }
  - { name: Vale, domain: vale.com }
  - { name: Anglo American, domain: angloamerican.com }
  - { name: Freeport-McMoRan, domain: fmi.com }
  - { name: Newmont, domain: newmont.com }
  - { name: Barrick, aka: [Barrick Gold], domain: barrick.com }
  - { name: Fortescue }
  - { name: Teck, aka: [Teck Resources], domain: teck.com }
  - { name: Codelco }
  - { name: South32, domain: south32.net }
  - { name: Coal India }
  - { name: Vedanta }
  - { name: Albemarle, domain: albemarle.com }
  - { name: De Beers }
  - { name: Boliden }
forestry:
  - { name: Weyerhaeuser, domain: weyerhaeuser.com }
  - { name: Rayonier }
  - { name: Sveaskog }
  - { name: Forestry England }
  - { name: Arauco }
fishing:
  - { name: Thai Union }
  - { name: Trident Seafoods }
  - { name: Maruha Nichiro }
  - { name: High Liner Foods }
  - { name: Young's Seafood }
aquaculture:
  - { name: Mowi, domain: mowi.com }
  - { name: SalMar }
  - { name: Cermaq }
  - { name: Cooke Aquaculture }
  - { name: Bakkafrost }
  - { name: Tassal }
  - { name: Lerøy }
