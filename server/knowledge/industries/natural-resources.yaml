# Natural resources: mining, forestry and fishing.
- id: natural-resources
  name: Natural resources
  one: a natural resources business
  field: natural resources
  near: [energy, agriculture]
  names: [natural resources, resources sector, extractive industries, primary industries]
  cues: [natural resources]
  hints: [resources]
  terms: [commodity, extraction, royalty, concession, raw material, land rights, resource management, permitting, harvest quota, reserves]
  buyers: [operations, procurement, health-safety]

- id: mining
  name: Mining
  parent: natural-resources
  one: a mining company
  field: mining
  near: [metals, oil-gas]
  names: [mining, miner, mining company, mining and metals, metal ore mining, coal mining, quarrying, mineral exploration, nonmetallic mineral mining, quarry]
  cues: [mining, mines, minerals, gold mines, gold corp, coal, quarries, minera, mineracao, bergbau, iron ore, lithium, uranium, nickel, colliery]
  hints: [gold, resources, copper, exploration, silver]
  terms: [ore, open pit, tailings, drill and blast, critical minerals, rare earth, haul truck, mineral processing, underground mine, copper, lithium, core sample]
  buyers: [procurement, engineer, maintenance, health-safety]

- id: forestry
  name: Forestry
  parent: natural-resources
  one: a forestry organisation
  field: forestry
  near: [timber, paper]
  names: [forestry, forestry and logging, logging, forest management, timberland, forest owner]
  cues: [forestry, logging, forest products, timberlands, forest management, forest service, forestal, forst, skog, tree farm]
  hints: [forest, woodlands]
  terms: [silviculture, tree planting, timber harvest, fsc certification, thinning, woodland creation, seedling, forest inventory, stumpage, plantation]

- id: fishing
  name: Fishing and seafood
  parent: natural-resources
  one: a fishing or seafood business
  field: the seafood trade
  near: [food-manufacturing]
  names: [fishing and seafood, fishing, fisheries, seafood, commercial fishing, seafood product manufacturing, fishing industry, seafood company]
  cues: [fisheries, seafoods, fishing, trawlers, pesquera, fish company, lobster company, fishermen, fishmongers]
  hints: [fish, ocean, catch]
  terms: [trawler, wild caught, fishing quota, tuna, cod, shellfish, bycatch, fish processing, lobster, msc certification]

- id: aquaculture
  name: Aquaculture
  parent: fishing
  one: an aquaculture business
  field: aquaculture
  near: [farms]
  names: [aquaculture, fish farm, fish farming, salmon farming, shrimp farm, seaweed farming, oyster farm, salmon farm]
  cues: [aquaculture, fish farm, sea farms, oyster farm, oyster company, salmon farm, aquafarms, mariculture, havbruk, acuicultura, trout farm]
  hints: [salmon, aqua, hatchery, kelp, oyster]
  terms: [salmon, sea lice, fish feed, recirculating aquaculture, net pen, smolt, shrimp, seaweed, tilapia, mussel, fish health]
