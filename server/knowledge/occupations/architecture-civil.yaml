# Designing, planning and surveying buildings and infrastructure.
- id: architect
  name: Architect
  plural: architects
  near: [architectural-technologist, interior-designer]
  titles: [architect, project architect, design architect, registered architect, licensed architect, chartered architect, building architect, residential architect, conservation architect, architectural designer, architectural assistant, building designer, architekt, architecte, arquitecto, architetto]
  areas: [architectural design]
  at:
    - { industries: [architecture-firms], titles: [principal, partner, associate, director, owner, associate director, design director, studio director, designer, project designer, job captain, architecture, managing principal] }
    - { industries: [construction, real-estate], titles: [architecture] }
  duty: design buildings and see them through to site
  leads: win commissions and lead building design
  terms: [riba, aia, planning permission, schematic design, house extension, passive house, construction documents]
  buys: [building products, design software, facade systems]

- id: architectural-technologist
  name: Architectural technologist
  plural: architectural technologists
  near: [architect, drafter]
  titles: [architectural technologist, architectural technician, bim manager, bim coordinator, bim modeller, bim modeler, revit technician, specification writer, vdc engineer]
  areas: [bim, vdc, virtual design and construction, digital construction]
  industries: [construction]
  duty: detail buildings and manage their digital models
  terms: [revit, navisworks, clash detection, iso 19650, construction detailing]
  buys: [bim software, laser scanning]

- id: interior-designer
  name: Interior designer
  plural: interior designers
  near: [architect]
  titles: [interior designer, interior architect, interior decorator, interior stylist, kitchen designer, kitchen and bath designer, home stager, ff&e designer, workplace designer]
  areas: [interior design, interiors, interior architecture]
  at:
    - { industries: [interior-design], titles: [designer, principal, owner, design director, creative director, principal designer] }
  duty: plan and furnish interior spaces
  terms: [space planning, ff&e, mood board, home decor, soft furnishings]
  buys: [furniture, lighting, fabrics, flooring, tiles, artwork]

- id: landscape-architect
  name: Landscape architect
  plural: landscape architects
  near: [architect, gardener]
  titles: [landscape architect, landscape designer, garden designer, landscape planner]
  areas: [landscape architecture, landscape design]
  duty: design parks, gardens and outdoor spaces
  terms: [planting design, public realm, hardscape, green infrastructure, garden design]

- id: urban-planner
  name: Urban planner
  plural: urban planners
  near: [architect, transport-planner]
  titles: [urban planner, town planner, city planner, regional planner, land use planner, planning officer, planning consultant, urban designer, zoning administrator, spatial planner, masterplanner, mrtpi, aicp]
  areas: [urban planning, town planning, urban design, planning and zoning, planning policy, city planning]
  at:
    - { industries: [local-government], titles: [planner, planning, development management, community development] }
  duty: decide and advise on how land is used
  leads: set local plans and steer major approvals
  terms: [zoning, planning permission, planning application, local plan, rezoning, land use]

- id: civil-engineer
  name: Civil engineer
  plural: civil engineers
  is: engineer
  near: [structural-engineer, construction-manager]
  titles: [civil engineer, highway engineer, roadway engineer, municipal engineer, city engineer, county engineer, drainage engineer, land development engineer, pavement engineer, resident engineer, civil designer, bauingenieur]
  areas: [civil engineering, public works, highways, civil works]
  at:
    - { industries: [civil-construction], titles: [engineer, infrastructure engineer, design engineer] }
    - { industries: [local-government, national-government], titles: [executive engineer, superintending engineer, assistant engineer] }
  duty: design roads, drainage and other public works
  leads: lead infrastructure schemes and let contracts
  terms: [civil 3d, earthworks, stormwater, road design, grading, public infrastructure]

- id: structural-engineer
  name: Structural engineer
  plural: structural engineers
  is: engineer
  near: [civil-engineer]
  titles: [structural engineer, bridge engineer, structural designer, structural design engineer, facade engineer, temporary works engineer, mistructe]
  areas: [structural engineering, structural design]
  duty: make sure that buildings and bridges stand up
  terms: [load bearing, reinforced concrete, steel design, seismic design, structural calculation, etabs]

- id: geotechnical-engineer
  name: Geotechnical engineer
  plural: geotechnical engineers
  is: engineer
  near: [civil-engineer, geologist]
  titles: [geotechnical engineer, engineering geologist, ground engineer, tunnel engineer, soils engineer, tailings engineer]
  areas: [geotechnical, geotechnics, ground engineering, tunnelling]
  duty: test the ground and design foundations
  terms: [site investigation, piling, slope stability, borehole, retaining wall]

- id: building-services-engineer
  name: Building services engineer
  plural: building services engineers
  is: engineer
  near: [mechanical-engineer, hvac-technician]
  titles: [building services engineer, mep engineer, mep manager, mep designer, hvac engineer, m&e engineer, hvac design engineer, plumbing engineer, public health engineer, building physicist, mep coordinator]
  areas: [building services]
  duty: design heating, cooling and power for buildings
  terms: [hvac design, heat load, ventilation, ashrae, cibse, energy modelling]
  buys: [hvac equipment, building controls]

- id: fire-engineer
  name: Fire engineer
  plural: fire engineers
  is: engineer
  near: [health-safety, firefighter]
  titles: [fire engineer, fire protection engineer, fire safety engineer, fire risk assessor, sprinkler designer]
  areas: [fire safety, fire protection, fire engineering]
  duty: design buildings to resist fire and allow escape
  terms: [fire strategy, nfpa, smoke control, sprinkler, fire risk assessment, cladding]

- id: transport-planner
  name: Transport planner
  plural: transport planners
  near: [urban-planner, civil-engineer]
  titles: [transport planner, transportation planner, traffic engineer, transportation engineer, transit planner, transport modeller, mobility planner]
  areas: [transport planning, transportation planning, traffic engineering, active travel]
  duty: plan how people and traffic move
  terms: [traffic model, transport assessment, cycle lane, road safety, travel demand]

- id: land-surveyor
  name: Land surveyor
  plural: land surveyors
  near: [gis-specialist, civil-engineer]
  titles: [land surveyor, surveyor, survey technician, geomatics engineer, hydrographic surveyor, mine surveyor, engineering surveyor, setting out engineer, survey party chief]
  areas: [land surveying, surveying, geomatics]
  duty: measure land and fix its boundaries
  terms: [boundary survey, topographic survey, total station, gnss, cadastral]
  buys: [survey equipment, survey drones]

- id: gis-specialist
  name: GIS specialist
  plural: GIS specialists
  near: [land-surveyor]
  titles: [gis specialist, cartographer, gis technician, geospatial engineer, remote sensing scientist, photogrammetrist]
  areas: [gis, geospatial, remote sensing, earth observation]
  duty: make maps and analyse location data
  terms: [arcgis, qgis, satellite imagery, spatial analysis, cartography]

- id: quantity-surveyor
  name: Quantity surveyor
  plural: quantity surveyors
  near: [estimator, construction-manager]
  titles: [quantity surveyor, qs, cost consultant, cost engineer, cost planner, cost manager]
  areas: [quantity surveying]
  at:
    - { industries: [general-contractors, civil-construction, home-builders, specialty-trades], titles: [commercial manager, commercial director, surveyor, cost management, contract administrator] }
  industries: [construction]
  duty: cost building work and control its payments
  leads: own project margins and let subcontracts
  terms: [bill of quantities, cost plan, final account, jct, nec contract, fidic]
  buys: [subcontractors, cost management software]

- id: building-surveyor
  name: Building surveyor
  plural: building surveyors
  near: [building-inspector, valuer]
  titles: [building surveyor, chartered surveyor, chartered building surveyor, party wall surveyor, home inspector, property inspector]
  areas: [building surveying, building consultancy]
  duty: inspect buildings and advise on their defects
  terms: [condition survey, dilapidations, party wall, home inspection, damp, rics]

- id: building-inspector
  name: Building inspector
  plural: building inspectors
  near: [building-surveyor]
  titles: [building inspector, building control officer, building control surveyor, building official, code enforcement officer, plans examiner, building certifier, construction inspector, clerk of works]
  areas: [building control, code enforcement]
  duty: check that building work meets the rules
  terms: [building code, building regulations, building permit, certificate of occupancy, plan review]
