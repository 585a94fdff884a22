# Well-known employers in construction, by industry.
construction:
  - { name: Turner & Townsend }
  - { name: Rider Levett Bucknall }
  - { name: Gleeds }
general-contractors:
  - { name: Turner Construction, domain: tcco.com }
  - { name: Skanska }
  - { name: Whiting-Turner, domain: whiting-turner.com }
  - { name: DPR Construction, aka: [DPR], domain: dpr.com }
  - { name: Gilbane, domain: gilbaneco.com }
  - { name: Clark Construction }
  - { name: Suffolk Construction, domain: suffolk.com }
  - { name: Mortenson, domain: mortenson.com }
  - { name: Hensel Phelps, domain: henselphelps.com }
  - { name: McCarthy Building Companies, domain: mccarthy.com }
  - { name: PCL Construction, aka: [PCL], domain: pcl.com }
  - { name: EllisDon, domain: ellisdon.com }
  - { name: Kier, domain: kier.co.uk }
  - { name: Morgan Sindall }
  - { name: Laing O'Rourke, domain: laingorourke.com }
  - { name: Mace, domain: macegroup.com }
  - { name: Wates, domain: wates.co.uk }
  - { name: Willmott Dixon }
  - { name: Multiplex }
  - { name: Royal BAM, aka: [BAM] }
  - { name: Obayashi }
  - { name: Kajima }
home-builders:
  - { name: D.R. Horton, domain: drhorton.com }
  - { name: Lennar, domain: lennar.com }
  - { name: PulteGroup, aka: [Pulte, Pulte Homes] }
  - { name: Toll Brothers, domain: tollbrothers.com }
  - { name: KB Home, domain: kbhome.com }
  - { name: NVR, aka: [Ryan Homes] }
  - { name: Taylor Morrison }
  - { name: Meritage Homes }
  - { name: Barratt Redrow, aka: [Barratt, Barratt Developments, Redrow] }
  - { name: Taylor Wimpey, domain: taylorwimpey.com }
  - { name: Persimmon, aka: [Persimmon Homes] }
  - { name: Bellway }
  - { name: Vistry }
  - { name: Mattamy Homes }
  - { name: Metricon }
  - { name: Sekisui House }
specialty-trades:
  - { name: EMCOR }
  - { name: APi Group }
  - { name: BrandSafway }
electrical-contractors:
  - { name: Rosendin, domain: rosendin.com }
  - { name: MYR Group }
  - { name: Cupertino Electric }
  - { name: NG Bailey }
plumbing-hvac:
  - { name: Comfort Systems USA }
  - { name: Roto-Rooter }
  - { name: Southland Industries }
  - { name: Pimlico Plumbers }
roofing:
  - { name: Tecta America }
  - { name: CentiMark }
civil-construction:
  - { name: Bechtel, domain: bechtel.com }
  - { name: Vinci }
  - { name: Bouygues Construction }
  - { name: Eiffage, domain: eiffage.com }
  - { name: Ferrovial, domain: ferrovial.com }
  - { name: Hochtief }
  - { name: Strabag, domain: strabag.com }
  - { name: Balfour Beatty, domain: balfourbeatty.com }
  - { name: Kiewit, domain: kiewit.com }
  - { name: Fluor, domain: fluor.com }
  - { name: Larsen & Toubro, aka: [L&T] }
  - { name: Acciona, domain: acciona.com }
  - { name: Webuild }
  - { name: Costain, domain: costain.com }
  - { name: Granite Construction }
  - { name: Colas }
  - { name: Quanta Services }
  - { name: John Holland }
  - { name: CPB Contractors }
architecture-firms:
  - { name: Gensler, domain: gensler.com }
  - { name: Foster + Partners, aka: [Foster and Partners], domain: fosterandpartners.com }
  - { name: Skidmore Owings & Merrill, aka: [SOM], domain: som.com }
  - { name: HOK, domain: hok.com }
  - { name: Perkins&Will, domain: perkinswill.com }
  - { name: Zaha Hadid Architects }
  - { name: Bjarke Ingels Group, domain: big.dk }
  - { name: HKS }
  - { name: NBBJ, domain: nbbj.com }
  - { name: Snøhetta }
  - { name: Herzog & de Meuron }
  - { name: Populous, domain: populous.com }
  - { name: BDP }
  - { name: Woods Bagot }
  - { name: Kohn Pedersen Fox, aka: [KPF], domain: kpf.com }
engineering-firms:
  - { name: AECOM, domain: aecom.com }
  - { name: Jacobs, domain: jacobs.com }
  - { name: WSP, domain: wsp.com }
  - { name: Arup, domain: arup.com }
  - { name: Arcadis, domain: arcadis.com }
  - { name: Stantec, domain: stantec.com }
  - { name: Mott MacDonald, domain: mottmac.com }
  - { name: AtkinsRéalis, aka: [Atkins, SNC-Lavalin], domain: atkinsrealis.com }
  - { name: Ramboll }
  - { name: HDR, domain: hdrinc.com }
  - { name: Kimley-Horn, domain: kimley-horn.com }
  - { name: Burns & McDonnell, domain: burnsmcd.com }
  - { name: Black & Veatch, domain: bv.com }
  - { name: Sweco }
  - { name: GHD, domain: ghd.com }
  - { name: Aurecon }
  - { name: Worley, domain: worley.com }
  - { name: Buro Happold, domain: burohappold.com }
  - { name: Thornton Tomasetti }
  - { name: HNTB, domain: hntb.com }
building-materials:
  - { name: Saint-Gobain, domain: saint-gobain.com }
  - { name: CRH, domain: crh.com }
  - { name: Kingspan, domain: kingspan.com }
  - { name: Owens Corning, domain: owenscorning.com }
  - { name: Rockwool, domain: rockwool.com }
  - { name: Knauf, domain: knauf.com }
  - { name: James Hardie }
  - { name: Travis Perkins }
  - { name: Builders FirstSource, domain: bldr.com }
  - { name: ABC Supply }
  - { name: Wienerberger }
  - { name: Velux, domain: velux.com }
  - { name: Jewson }
concrete:
  - { name: Holcim, aka: [Lafarge], domain: holcim.com }
  - { name: Heidelberg Materials, aka: [HeidelbergCement] }
  - { name: Cemex, domain: cemex.com }
  - { name: Vulcan Materials }
  - { name: Martin Marietta, domain: martinmarietta.com }
  - { name: UltraTech Cement }
  - { name: Tarmac }
  - { name: Boral }
  - { name: Dangote Cement }
timber:
  - { name: West Fraser, domain: westfraser.com }
  - { name: Canfor, domain: canfor.com }
  - { name: Boise Cascade }
  - { name: Interfor }
  - { name: Egger }
  - { name: Sierra Pacific Industries }
landscaping:
  - { name: BrightView, domain: brightview.com }
  - { name: Davey Tree }
  - { name: TruGreen }
  - { name: idverde }
interior-design:
  - { name: Hirsch Bedner Associates }
  - { name: Yabu Pushelberg }
construction-tech:
  - { name: Procore, domain: procore.com }
  - { name: Trimble, domain: trimble.com }
  - { name: Bentley Systems, domain: bentley.com }
  - { name: Nemetschek }
  - { name: Bluebeam }
  - { name: Buildertrend }
