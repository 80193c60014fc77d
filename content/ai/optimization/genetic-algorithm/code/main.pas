// Algorytm genetyczny: szuka dużego przekroju grafu.
// Wejście: n, m, rozmiar populacji, liczba pokoleń, ziarno i m krawędzi u v.
// Wyjście: najlepsze znalezione przystosowanie, a pod nim chromosom.
program Main;

{$mode objfpc}{$H+}

const
  Multiplier = 48271;
  Modulus = 2147483647;

type
  TGenes = array of Boolean;
  TIndividual = record
    Genes: TGenes;
    Fitness: Integer;
  end;
  TPopulation = array of TIndividual;
  TFitnessFunction = function(const Genes: TGenes): Integer;

function FindFittest(const Individuals: array of TIndividual): TIndividual;
var
  Individual: TIndividual;
begin
  Result := Individuals[0];
  for Individual in Individuals do
    if Individual.Fitness > Result.Fitness then
      Result := Individual;
end;

function RunGeneticAlgorithm(ComputeFitness: TFitnessFunction;
  GeneCount, PopulationSize, GenerationCount, Seed: Integer): TIndividual;
var
  RandomState: Int64;
  Population: TPopulation;

  // Generator Lehmera: zwraca liczbę od 0 do Bound - 1.
  function GenerateIndex(Bound: Integer): Integer;
  begin
    RandomState := RandomState * Multiplier mod Modulus;
    Result := RandomState mod Bound;
  end;

  function CreateRandomIndividual: TIndividual;
  var
    I: Integer;
  begin
    Result.Genes := nil;
    SetLength(Result.Genes, GeneCount);
    for I := 0 to GeneCount - 1 do
      Result.Genes[I] := GenerateIndex(2) = 1;
    Result.Fitness := ComputeFitness(Result.Genes);
  end;

  function SelectParent: TIndividual;
  var
    First, Second: Integer;
  begin
    First := GenerateIndex(PopulationSize);
    Second := GenerateIndex(PopulationSize);
    Result := FindFittest([Population[First], Population[Second]]);
  end;

  function CreateChild: TIndividual;
  var
    First, Second: TIndividual;
    K, I: Integer;
  begin
    First := SelectParent;
    Second := SelectParent;
    K := 1 + GenerateIndex(GeneCount - 1);
    Result.Genes := Concat(Copy(First.Genes, 0, K),
      Copy(Second.Genes, K, GeneCount - K));
    // Mutacja zmienia średnio jeden gen potomka.
    for I := 0 to GeneCount - 1 do
      if GenerateIndex(GeneCount) = 0 then
        Result.Genes[I] := not Result.Genes[I];
    Result.Fitness := ComputeFitness(Result.Genes);
  end;

var
  NextPopulation: TPopulation;
  Generation, I: Integer;
begin
  RandomState := Seed;
  SetLength(Population, PopulationSize);
  SetLength(NextPopulation, PopulationSize);
  for I := 0 to PopulationSize - 1 do
    Population[I] := CreateRandomIndividual;
  for Generation := 1 to GenerationCount do
  begin
    // Elita przechodzi bez zmian, więc rekord nigdy nie spada.
    NextPopulation[0] := FindFittest(Population);
    for I := 1 to PopulationSize - 1 do
      NextPopulation[I] := CreateChild;
    Population := Copy(NextPopulation);
  end;
  Result := FindFittest(Population);
end;

type
  TEdge = record
    U, V: Integer;
  end;

var
  Edges: array of TEdge;

function CountCutEdges(const Genes: TGenes): Integer;
var
  Edge: TEdge;
begin
  Result := 0;
  for Edge in Edges do
    if Genes[Edge.U] <> Genes[Edge.V] then
      Inc(Result);
end;

var
  N, M, PopulationSize, GenerationCount, Seed, I: Integer;
  Best: TIndividual;
begin
  Read(N, M, PopulationSize, GenerationCount, Seed);
  SetLength(Edges, M);
  for I := 0 to M - 1 do
    Read(Edges[I].U, Edges[I].V);

  Best := RunGeneticAlgorithm(@CountCutEdges, N, PopulationSize,
    GenerationCount, Seed);

  WriteLn(Best.Fitness);
  for I := 0 to N - 1 do
    Write(Ord(Best.Genes[I]));
  WriteLn;
end.
