// Metoda k najbliższych sąsiadów: klasyfikacja przez głosowanie.
// Wejście: n, d, k, q, potem n przykładów (d cech, etykieta) i q zapytań.
// Wyjście: etykieta dla każdego zapytania.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Generics.Defaults, Math;

type
  TLabel = 0..99;
  TVotes = array[TLabel] of Integer;
  TFeatures = array of Int64;
  TSample = record
    Features: TFeatures;
    ClassLabel: TLabel;
  end;
  TNeighbor = record
    Distance: Int64;
    Index: Integer;
  end;
  TNeighborArrayHelper = specialize TArrayHelper<TNeighbor>;
  TNeighborComparer = specialize TComparer<TNeighbor>;

function ComputeSquaredDistance(const A, B: TFeatures): Int64;
var
  J: Integer;
begin
  Result := 0;
  for J := 0 to High(A) do
    Inc(Result, Sqr(A[J] - B[J]));
end;

// Przy równych odległościach decyduje kolejność w danych.
function CompareNeighbors(constref A, B: TNeighbor): Integer;
begin
  Result := CompareValue(A.Distance, B.Distance);
  if Result = 0 then
    Result := CompareValue(A.Index, B.Index);
end;

// Bez tasowania biblioteczne Sort bywa kwadratowe, na przykład gdy przykłady
// każdej z dwóch klas podano od najbliższego.
procedure ShuffleNeighbors(var Neighbors: array of TNeighbor);
var
  Saved: TNeighbor;
  I, J: Integer;
begin
  for I := High(Neighbors) downto 1 do
  begin
    J := Random(I + 1);
    Saved := Neighbors[I];
    Neighbors[I] := Neighbors[J];
    Neighbors[J] := Saved;
  end;
end;

function ClassifyByNeighbors(const Samples: array of TSample; K: Integer;
  const Query: TFeatures): TLabel;
var
  Ranking: array of TNeighbor = nil;
  Votes: TVotes;
  Candidate: TLabel;
  I: Integer;
begin
  SetLength(Ranking, Length(Samples));
  for I := 0 to High(Samples) do
  begin
    Ranking[I].Distance := ComputeSquaredDistance(Samples[I].Features, Query);
    Ranking[I].Index := I;
  end;
  ShuffleNeighbors(Ranking);
  TNeighborArrayHelper.Sort(Ranking,
    TNeighborComparer.Construct(@CompareNeighbors));

  Votes := Default(TVotes);
  for I := 0 to K - 1 do
    Inc(Votes[Samples[Ranking[I].Index].ClassLabel]);
  // Ostra nierówność zostawia przy remisie etykietę bliższego sąsiada.
  Result := Samples[Ranking[0].Index].ClassLabel;
  for I := 1 to K - 1 do
  begin
    Candidate := Samples[Ranking[I].Index].ClassLabel;
    if Votes[Candidate] > Votes[Result] then
      Result := Candidate;
  end;
end;

function ReadFeatures(Dimension: Integer): TFeatures;
var
  J: Integer;
begin
  Result := nil;
  SetLength(Result, Dimension);
  for J := 0 to Dimension - 1 do
    Read(Result[J]);
end;

var
  Samples: array of TSample;
  Count, Dimension, K, QueryCount, I: Integer;
begin
  Read(Count, Dimension, K, QueryCount);
  SetLength(Samples, Count);
  for I := 0 to Count - 1 do
  begin
    Samples[I].Features := ReadFeatures(Dimension);
    Read(Samples[I].ClassLabel);
  end;

  for I := 1 to QueryCount do
    WriteLn(ClassifyByNeighbors(Samples, K, ReadFeatures(Dimension)));
end.
