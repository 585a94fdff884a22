# Construction: those who design, build and supply buildings and infrastructure.
- id: construction
  name: Construction
  one: a construction-sector business
  field: construction
  near: [real-estate]
  names: [construction, construction industry, construction company, construction firm, building industry, built environment, aec, building trade, contractor, building firm, construction business, construction group, construction sector, building sector]
  cues: [construction, construccion, construcciones, constructora, construtora, costruzioni, bau, bouw, bygg, insaat, btp]
  hints: [build, building, projects]
  terms: [job site, building site, subcontractor, building code, blueprint, retrofit, renovation, change order, snagging, construction site, construction project, construction management, site safety, cost estimating, quantity takeoff, bill of quantities, building regulations, building works, groundbreaking, topping out, lien waiver, retainage, submittal, as built, shop drawings, value engineering, jct, nec contract, cdm regulations, performance bond, prevailing wage, offsite construction, modular construction, green building, embodied carbon, building envelope, construction labor, practical completion, capital project]
  buyers: [construction-manager, general-contractor, procurement]

- id: general-contractors
  name: General contractors
  parent: construction
  one: a building contractor
  field: building work
  near: [home-builders, civil-construction]
  names: [general contractors, building contractor, main contractor, commercial builder, general contracting, building construction, nonresidential building construction, commercial construction, design build firm, fit out contractor, remodeler, builder, gc, construction contractor, remodeling company, renovation company, design builder, restoration company, design and build, design build]
  cues: [builders, general contractors, general contracting, contracting, constructors, building contractors, construction management, design build, remodeling, renovations, fit out, bauunternehmen, building company]
  hints: [contractors, construction, build, restoration]
  terms: [preconstruction, tenant improvement, fit out, punch list, subcontractor, site management, ground up, refurbishment, bid package, commercial build, office fit out, shopfitting, build out, home renovation, home remodeling, kitchen remodel, bathroom remodel, home extension, home addition, loft conversion, basement finishing, tilt up, core and shell, turnkey construction, cm at risk, guaranteed maximum price, hard bid, self perform, school construction, healthcare construction, industrial construction, historic restoration, water damage restoration, fire restoration, site supervision, principal contractor, subcontractor management, new construction, structural alterations]
  buyers: [construction-manager, general-contractor, procurement]

- id: home-builders
  name: Home builders
  parent: construction
  one: a home builder
  field: house building
  near: [general-contractors, property-development]
  names: [home builders, homebuilder, housebuilder, house builder, residential construction, residential building construction, homebuilding, housebuilding, custom home builder, modular housing, residential builder, volume builder, production builder, house building, custom builder]
  cues: [home builders, homebuilders, custom homes, housebuilders, new homes, fertighaus]
  hints: [communities, residential, living, homes]
  terms: [new build, single family home, spec home, show home, model home, subdivision, prefab, timber frame, passive house, house and land, new homes, custom homes, luxury homes, starter home, townhome, modular home, manufactured home, tiny home, accessory dwelling, granny flat, self build, knockdown rebuild, display home, master planned community, housing development, house plans, home site, finished lots, home warranty, nhbc, future homes standard, net zero home, log home, kit home, house framing, move in ready, semi custom, housing starts, plot sales, build on lot]
  buyers: [construction-manager, procurement]

- id: specialty-trades
  name: Specialty trades
  parent: construction
  one: a specialist trade contractor
  field: the building trades
  near: [general-contractors]
  names: [specialty trades, specialty trade contractors, specialist contractor, trade contractor, subcontractor, skilled trades, home services, trades business, building finishing contractors, building structure and exterior contractors, painting company, painting contractor, flooring contractor, demolition contractor, scaffolding company, concrete contractor, masonry contractor, home improvement, fire protection company, trades, fire protection]
  cues: [drywall, painting, painters, decorators, flooring, masonry, carpentry, joinery, scaffolding, glazing, insulation, tiling, plastering, fencing, demolition, fire protection, waterproofing, handyman, bricklaying, locksmith, garage doors, trockenbau, malerbetrieb, schreinerei, menuiserie, carpinteria, brickwork, shopfitters]
  hints: [contractors, windows, doors, pools]
  terms: [drywall, plastering, tiling, scaffolding, bricklaying, floor installation, house painting, sprinkler system, window fitting, callout, drylining, suspended ceiling, stucco, masonry, repointing, finish carpentry, joinery, glazing, curtain wall, double glazing, spray foam, loft insulation, waterproofing, damp proofing, epoxy flooring, screed, carpet fitting, demolition, steel erection, fire sprinkler, fire stopping, garage door, fence installation, deck building, pool construction, foundation repair, painting and decorating, wallpapering, rope access, countertop installation]
  buyers: [construction-manager, general-contractor]

- id: electrical-contractors
  name: Electrical contractors
  parent: specialty-trades
  one: an electrical contractor
  field: electrical work
  near: [plumbing-hvac, solar]
  names: [electrical contractors, electrical contracting, electrical company, electrical firm, electrical business, electrical subcontractor, electrical services, electrical installer]
  cues: [electrical, electricians, electrical contractors, electrical services, elektro, elektrotechnik, electricien, electricistas, elektroinstallation]
  hints: [electric, sparks, wiring]
  terms: [rewiring, switchboard, panel upgrade, low voltage, structured cabling, lighting installation, conduit, fuse box, charger installation, electrical inspection, electrical installation, electrical wiring, electrical repair, electrical maintenance, electrical testing, electrical fit out, consumer unit, circuit breaker, distribution board, service upgrade, eicr, pat testing, emergency lighting, fire alarm installation, data cabling, cable tray, cable pulling, three phase, high voltage, standby generator, generator installation, led retrofit, lighting controls, surge protection, earthing, arc flash, niceic, part p, home automation, industrial wiring]

- id: plumbing-hvac
  name: Plumbing and HVAC
  parent: specialty-trades
  one: "a plumbing, heating or cooling contractor"
  field: "plumbing, heating and cooling"
  near: [electrical-contractors]
  names: [plumbing and hvac, hvac, plumbing, hvac company, hvac contractor, plumbing company, mechanical contractor, heating and cooling, plumbing and heating, building equipment contractors, plumbing contractor, plumbing business, heating company, hvac business, refrigeration contractor, heating contractor, hvac and refrigeration equipment manufacturing]
  cues: [plumbing, plumbers, hvac, heating, air conditioning, heating and air, heating and cooling, refrigeration, mechanical contractors, mechanical services, drain, sanitar, haustechnik, plomberie, fontaneria, heizung, heizungsbau, chauffage, climatizacion, loodgieter, vvs]
  hints: [mechanical, air, cooling, comfort, climate]
  terms: [heat pump, boiler, furnace, ductwork, water heater, air conditioner, chiller, ventilation, drain cleaning, thermostat, pipework, air conditioning, central heating, underfloor heating, radiator, boiler repair, boiler installation, furnace repair, ac repair, mini split, rooftop unit, air handler, vrf, refrigerant, commercial refrigeration, walk in cooler, cooling tower, hydronic, indoor air quality, duct cleaning, tankless, leak repair, burst pipe, blocked drain, sewer line, repiping, backflow, septic, gas fitting, sump pump, pipefitting]

- id: roofing
  name: Roofing
  parent: specialty-trades
  one: a roofing contractor
  field: roofing
  near: [general-contractors, building-materials]
  names: [roofing, roofing company, roofing contractor, roofing business, roofing firm, commercial roofer]
  cues: [roofing, roofers, roof, gutters, cladding, siding, dachdecker, toiture, bedachungen, dakdekkers, couvreur]
  hints: [exteriors]
  terms: [shingle, flat roof, roof replacement, roof repair, guttering, metal roof, slate, flashing, roof membrane, storm damage, roof, re roofing, roof inspection, roof leak, roof coating, roof maintenance, pitched roof, tile roof, green roof, cool roof, single ply, tpo, epdm, modified bitumen, built up roofing, standing seam, asphalt shingle, cedar shake, underlayment, fascia, soffit, downspout, gutter guard, skylight, leadwork, chimney repair, hail damage, siding, thatch, tear off]

- id: civil-construction
  name: Civil construction
  parent: construction
  one: a civil contractor
  field: building infrastructure
  near: [general-contractors, engineering-firms]
  names: [civil construction, heavy civil, civil contractor, infrastructure construction, infrastructure contractor, highway street and bridge construction, utility system construction, road builder, heavy construction, epc contractor, civil engineering contractor, paving contractor, excavation contractor, groundworks contractor, utility contractor, subdivision of land, road contractor, infrastructure company]
  cues: [paving, excavating, excavation, earthworks, earthmoving, civils, groundworks, civil contractors, civil construction, asphalt, piling, tunnelling, dredging, surfacing, tiefbau, strassenbau, travaux publics]
  hints: [infrastructure, highways, grading]
  terms: [highway, bridge, tunnel, earthworks, road surfacing, drainage, pipeline construction, dam, site preparation, public private partnership, road construction, roadworks, asphalt paving, resurfacing, bridge construction, bridge repair, tunnelling, excavation, groundworks, piling, deep foundations, retaining wall, culvert, curb and gutter, underground utilities, directional drilling, trenching, trenchless, storm drain, flood defense, marine construction, land clearing, site grading, traffic management, line marking, shoring, ground improvement, civil works, sitework, infrastructure project]
  buyers: [construction-manager, procurement, fleet-manager]

- id: architecture-firms
  name: Architecture firms
  parent: construction
  one: an architecture practice
  field: architectural practice
  near: [engineering-firms, interior-design]
  names: [architecture firms, architecture practice, architectural firm, architecture and planning, architecture studio, architectural practice, architectural services, architecture, architects practice, architects office, architectural studio, planning consultancy, urban design firm]
  cues: [architects, architecture, architekten, architectes, arquitectos, arquitectura, arquitetura, architetti, arkitekter, architecten, urban design]
  hints: [studio, architectural, atelier, design]
  terms: [masterplan, schematic design, planning application, revit, facade, adaptive reuse, construction documents, riba stages, leed, building design, architectural design, residential architecture, commercial architecture, healthcare architecture, urban design, master planning, town planning, landscape architecture, design development, construction administration, architectural drawings, planning drawings, permit drawings, architectural rendering, archviz, archicad, design competition, conservation architecture, sustainable design, passivhaus, breeam, massing study, floor plans, house design, civic buildings, placemaking, parametric design, daylighting, public realm, architect of record]
  buyers: [architect]

- id: engineering-firms
  name: Engineering firms
  parent: construction
  one: an engineering firm
  field: engineering consultancy
  near: [architecture-firms, civil-construction]
  names: [engineering firms, engineering consultancy, engineering services, civil engineering, consulting engineers, structural engineering firm, surveying firm, surveying and mapping services, engineering consulting, engineering company, engineering practice, structural engineers, mep firm, land surveying, engineering consultants]
  cues: [engineers, consulting engineers, engineering consultants, structural engineering, civil engineering, geotechnical, land surveying, land surveyors, quantity surveyors, ingenieurburo, ingenieure, ingenieria, ingenierie, engenharia]
  hints: [engineering, structural, surveying, surveyors]
  terms: [structural design, geotechnical, mep, feasibility study, traffic study, stormwater, topographic survey, building services, seismic, front end engineering design, structural engineering, structural analysis, structural calculations, civil design, bridge design, highway design, drainage design, foundation design, site investigation, soil mechanics, transport planning, traffic engineering, hydraulic modeling, water engineering, fire engineering, facade engineering, acoustic consulting, electrical design, hvac design, energy modeling, commissioning, boundary survey, laser scanning, construction staking, owners engineer, forensic engineering, condition assessment, temporary works, detailed design, epcm]
  buyers: [engineer, project-manager]

- id: building-materials
  name: Building materials
  parent: construction
  one: a building materials supplier
  field: building materials
  near: [industrial-distribution]
  names: [building materials, building products, construction materials, builders merchant, building supplies, wholesale building materials, building supplier, construction hardware manufacturing, window manufacturer, brick maker, insulation manufacturer, building products manufacturer, door manufacturer]
  cues: [building materials, building products, building supply, builders merchants, builders supply, brick, baustoffe, roofing supply, gypsum]
  hints: [stone, materials, tile, windows]
  terms: [insulation, plasterboard, brick, roof tile, cladding, windows and doors, rebar, flooring, sealant, natural stone, facade panel, gypsum board, mineral wool, insulated panel, rainscreen, fiber cement, vinyl siding, upvc, aluminum windows, fire door, door hardware, ironmongery, ceiling tile, acoustic panel, vinyl flooring, laminate flooring, countertop, quartz surfaces, granite, marble, pavers, grout, tile adhesive, house wrap, vapor barrier, composite decking, steel framing, lintel, construction chemicals, geotextile, roofing materials, hempcrete]
  buyers: [procurement, plant-manager]

- id: concrete
  name: Concrete and cement
  parent: building-materials
  one: "a concrete, cement or aggregates business"
  field: concrete and cement
  near: [mining, building-materials]
  names: [concrete and cement, concrete, cement, ready mix, aggregates, precast, cement maker, concrete producer, lime and gypsum products manufacturing, cement plant, cement company, concrete supplier, concrete company, aggregates producer, glass ceramics and concrete, glass ceramics and concrete manufacturing]
  cues: [concrete, cement, ready mix, readymix, redi mix, precast, aggregates, sand and gravel, beton, cementos, ciments, zement, hormigon, concreto, calcestruzzi]
  hints: [quarry, rock, materials]
  terms: [clinker, admixture, batching plant, fly ash, low carbon concrete, mortar, gravel, cement kiln, concrete block, slag, formwork, portland cement, ready mixed, readymix, mixer truck, concrete pumping, concrete pour, mix design, slump test, compressive strength, prestressed, post tensioning, hollowcore, concrete pipe, concrete slab, reinforced concrete, shotcrete, crushed stone, sand and gravel, limestone, quicklime, ggbs, calcined clay, geopolymer, cementitious, pozzolan, recycled aggregate, hot mix, grinding station, volumetric mixer]
  buyers: [plant-manager, quality, procurement]

- id: timber
  name: Timber
  parent: building-materials
  one: a timber business
  field: timber and wood products
  near: [forestry]
  names: [timber, lumber, wood products, sawmill, lumber yard, timber merchant, wood product manufacturing, lumber company, lumber mill, timber company, timber supplier, wood industry]
  cues: [timber, lumber, sawmill, wood products, plywood, hardwoods, truss, millwork, holz, sagewerk, maderas]
  hints: [wood, forest]
  terms: [mass timber, cross laminated timber, glulam, plywood, softwood, hardwood, decking, veneer, kiln dried, mdf, engineered wood, sawn timber, dimensional lumber, treated timber, pressure treated, osb, particleboard, chipboard, lvl, clt, roof truss, i joist, wood panel, millwork, wood moulding, hardwood flooring, reclaimed wood, oak, douglas fir, cedar, spruce, sawlog, board feet, planing, lumber grading, wood pellets, woodchip, sawdust, fence posts, timber cladding, wood preservation]

- id: landscaping
  name: Landscaping
  parent: construction
  one: a landscaping business
  field: landscaping
  near: [horticulture]
  names: [landscaping, landscaping services, landscaping company, lawn care, grounds maintenance, landscape contractor, tree care, garden design, landscaper, lawn care company, tree service, gardening business, landscape company, landscaping business]
  cues: [landscaping, landscapes, lawn, lawn care, tree service, tree care, tree surgeons, garden design, grounds maintenance, gardening, arborists, gartenbau, paysagiste, landscape architects]
  hints: [gardens, turf, outdoor, grounds]
  terms: [hardscape, mowing, irrigation system, planting plan, patio, snow removal, pruning, mulch, artificial grass, tree removal, landscape design, landscape maintenance, landscape construction, garden maintenance, lawn mowing, lawn treatment, lawn aeration, sod, turfing, hedge trimming, tree surgery, tree trimming, stump grinding, arboriculture, softscape, xeriscape, native planting, flower beds, water feature, pergola, outdoor living, landscape lighting, block paving, leaf removal, snow plowing, gritting, hydroseeding, topsoil, living wall, yard work]

- id: interior-design
  name: Interior design
  parent: construction
  one: an interior design studio
  field: interior design
  near: [architecture-firms, furniture]
  names: [interior design, interior design firm, interior design studio, interiors studio, interior decorating, interiors firm, interior architecture, interior design practice]
  cues: [interiors, interior design, home staging, innenarchitektur, interiorismo, kitchen and bath]
  hints: [decor, design, studio]
  terms: [space planning, ff and e, soft furnishings, mood board, kitchen design, workplace design, wallpaper, home staging, color scheme, lighting design, residential interiors, commercial interiors, hospitality interiors, office interiors, retail interiors, hotel design, restaurant design, office design, bathroom design, interior styling, home decorating, window treatments, drapery, wallcovering, furniture selection, furniture procurement, finishes schedule, material palette, bespoke joinery, built ins, color consultation, biophilic design, show flat, room makeover, e design, trade showroom, test fit, interior concept, decor, furnishing scheme]
  buyers: [designer]

- id: construction-tech
  name: Construction tech
  parent: construction
  one: a construction technology company
  field: construction technology
  near: [software, proptech]
  names: [construction tech, contech, construction technology, construction software, aec software, construction platform, construction startup, buildtech]
  cues: [construction software, construction technologies, contech, bim]
  hints: [build, site]
  terms: [bim, takeoff software, estimating software, reality capture, digital twin, site monitoring, field management app, "3d printed building", clash detection, construction scheduling software, building information modeling, construction management software, bid management software, digital takeoff, daily log app, jobsite camera, jobsite app, progress tracking, site capture, point cloud, scan to bim, common data environment, plan markup, drawing management, rfi tracking, punch list app, construction robot, layout robot, machine control, concrete sensor, construction payments, contractor software, permit software, job costing software, virtual design, vdc, digital construction, construction analytics, equipment tracking]
