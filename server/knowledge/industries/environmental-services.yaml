# Environmental services: waste, recycling and environmental advice.
- id: environmental-services
  name: Environmental services
  one: an environmental services company
  field: environmental services
  near: [climate-tech, water-utilities]
  names: [environmental services, environmental sector, environmental company, environmental industry]
  cues: [environmental, environnement, umwelt, ambiental, enviro]
  hints: [eco, green]
  terms: [pollution, remediation, hazardous waste, air quality, spill response, water treatment, contamination, asbestos removal, environmental permit, emissions monitoring]
  buyers: [operations, health-safety]

- id: waste-recycling
  name: Waste and recycling
  parent: environmental-services
  one: a waste or recycling company
  field: waste and recycling
  names: [waste and recycling, waste management, recycling, waste collection, waste treatment and disposal, circular economy, recycler, waste hauler, waste company]
  cues: [waste, recycling, disposal, recyclers, scrap, skip hire, junk removal, composting, entsorgung, reciclaje, recyclage, landfill, resource recovery, scrap metal]
  hints: [sanitation, salvage, circular, hauling]
  terms: [landfill, materials recovery facility, compost, e waste, food waste, dumpster, curbside collection, scrap metal, waste to energy, plastic recycling, producer responsibility]
  buyers: [operations, fleet-manager, plant-manager]

- id: environmental-consulting
  name: Environmental consulting
  parent: environmental-services
  one: an environmental consultancy
  field: environmental consulting
  near: [engineering-firms, consulting]
  names: [environmental consulting, environmental consultancy, sustainability consultancy, sustainability consulting, esg consultancy, ecological consultancy, environmental consulting firm]
  cues: [environmental consulting, environmental consultants, ecology, ecological, sustainability consulting, environmental engineering, environmental consultancy]
  hints: [sustainability, esg, geo]
  terms: [environmental impact assessment, phase 1 assessment, contaminated land, ecological survey, life cycle assessment, biodiversity net gain, wetland delineation, groundwater, carbon footprint, flood risk]
