# Well-known employers in wholesale, by industry.
wholesale:
  - { name: Bunzl }
  - { name: Ingram Micro, domain: ingrammicro.com }
  - { name: TD Synnex, domain: tdsynnex.com }
  - { name: DKSH, domain: dksh.com }
import-export:
  - { name: Mitsubishi Corporation }
  - { name: Mitsui & Co. }
  - { name: Itochu }
  - { name: Marubeni }
  - { name: Sumitomo Corporation }
  - { name: Li & Fung }
  - { name: Trafigura, domain: trafigura.com }
industrial-distribution:
  - { name: Grainger, aka: [W.W. Grainger], domain: grainger.com }
  - { name: Fastenal, domain: fastenal.com }
  - { name: Ferguson, domain: ferguson.com }
  - { name: Wesco, domain: wesco.com }
  - { name: Graybar, domain: graybar.com }
  - { name: Würth }
  - { name: Rexel }
  - { name: Sonepar }
  - { name: RS Group, aka: [RS Components] }
  - { name: Arrow Electronics, domain: arrow.com }
  - { name: Avnet, domain: avnet.com }
  - { name: McMaster-Carr }
  - { name: Uline, domain: uline.com }
  - { name: Brenntag }
  - { name: DigiKey }
