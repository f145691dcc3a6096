import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { maskIdentifiers } from "../src";

describe("maskIdentifiers", () => {
  // What must go is between angle brackets. Everyone here is invented.
  it.each([
    "Paciente <Juan Pérez Quispe>, DNI <00000123>, con DM2",
    "paciente <maria condori> dni <00000456> diabetica",
    "paciente <yurico pumacayo> de 45 años con dengue",
    "PACIENTE: <ORVEDA TALANTE, NICANOR>\nHC: <0004512> CAMA <12-B>\nDX: NAC",
    "Nombre: <Lastenia de la Borda>\nEdad: 61",
    "La Sra. <Rosa Flores> toma warfarina",
    "a don <Tiburcio Valdemoro> le subió la glucosa",
    "mi hijo <Thiago> tiene fiebre",
    "mi bebé se llama <yaretzi> y tiene tos",
    "<Brunilda Ostolaza>, 72 años, con FA",
    "<María del Carmen Huamán> tiene anemia",
    "<JOSE MAMANI> CON TBC",
    "PCTE <HUAMANÍ CCORIMANYA, YENIFER> HC <000456> CON PREECLAMPSIA",
    "<LLANQUE CUTIPA MARLENY> 34a G3P2",
    "Pcte: M. <Anccasi> T. 56 a, cirrosis",
    "<nilda huillca> tiene artritis",
    "gestante <ANAHI SHUPINGAHUA> con sífilis",
    "mi tia <Zoraida> tiene artrosis",
    "doña <pancracia> usa warfarina",
    "<ORVEDA TALANTE NICANOR> DNI <00000123> TBC PLEURAL",
    "<Sara Choque Vera> tiene anemia",
    "Paciente <J.P.Q.> de 30 años",
    "D.N.I. N° <00.000.123>, CE <000001234>, RUC <10000001231>",
    "historia clínica nro <12-345>, cama <7>",
    "llamar al <900 000 123>, <+51 900000124> o <(01) 000-0125>",
    "su número es <00000789>, ¿sirve la metformina?",
    "escribe a <alguien.x@example.com>",
    "nacida el <3 de marzo de 1980>, FN: <03/03/80>",
    "vive en Av. <Los Molles 1234>, Mz. <B Lote 5>",
  ])("masks %j", (marked) => {
    expect(maskIdentifiers(marked.replace(/[<>]/g, ""))).toBe(marked.replace(/<.+?>/g, "•••"));
  });

  it.each([
    "¿Metformina 850 mg c/12 h reduce la HbA1c de 8,5 % en 2024?",
    "penicilina benzatínica 2 400 000 UI o 2400000 UI, PA 170/110, plaquetas 45000",
    "carga viral de 1234567 copias, p = 0.0000123, estudios 2019-2024",
    "PMID 11460818 y PMID: 9742977, doi 10.1000/12345678",
    "escala de Alvarado, enfermedad de Carrión, síndrome de Guillain-Barré, criterios de Light",
    "Alvarado vs RIPASA en el Hospital Daniel Alcides",
    "Paciente Diabético de 60 años con Parkinson",
    "PACIENTE VARON DE 60 AÑOS CON NEUMONIA",
    "Paciente: cirrótico con ascitis",
    "paciente cirrotico descompensado de 50 años",
    "paciente vih positivo de 30 años",
    "dolores de cabeza, serie blanca, flores de Bach, prueba de ELISA, luz azul",
    "Dolores articulares en julio, ¿sirve la hierba de San Juan?",
    "bloqueo AV completo con FC 35, reposo en cama 3 días, cabecera de la cama 30°",
    "Ozempic vs Mounjaro, según García et al.",
    "Cáncer de mama HER2 y cáncer de mama Triple Negativo",
    "validez del PHQ-9 y prevalencia de anemia en Huancavelica y Huancayo",
    "huacatay, huanarpo y hierba luisa en Huancabamba y el Huallaga, tras el huayco",
    "Paciente Gleason 7 con PSA 12; paciente Killip III",
    "Choque séptico, Policitemia Vera, glaucoma de ángulo cerrado, sosa cáustica",
    "Diabetes Mellitus de 10 años de evolución",
    "código azul, historia natural del VIH, Glasgow 13, CURB-65",
  ])("keeps %j", (text) => {
    expect(maskIdentifiers(text)).toBe(text);
  });

  it("masks a labelled document whatever surrounds it", () => {
    const document = fc.stringMatching(/^\d{8}$/);
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), document, fc.string(), (before, number, after) => {
        expect(maskIdentifiers(`${before} DNI ${number}, ${after}`)).not.toContain(number);
      }),
      { seed: 1 },
    );
  });

  it("gets through long repetitive text", () => {
    for (const unit of ["a", "1", "1 ", "Ana ", "av. ", "a.", "dni ", "paciente: "]) {
      expect(maskIdentifiers(`${unit.repeat(20_000)}; DNI 00000123`)).toMatch(/DNI •••$/);
    }
  });
});
