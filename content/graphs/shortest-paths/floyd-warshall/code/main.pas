// Algorytm Floyda-Warshalla: najkrótsze ścieżki między wszystkimi parami.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo macierz odległości i ścieżka z 0 do n - 1.
program Main;

{$mode objfpc}{$H+}

const
  Inf = High(Int64);

type
  TDistances = array of array of Int64;
  TSuccessors = array of array of Integer;

// Zamienia w miejscu macierz wag na macierz odległości i wypełnia następniki.
// Zwraca False, gdy graf ma ujemny cykl.
function FloydWarshall(var Distances: TDistances;
  out Successors: TSuccessors): Boolean;
var
  N, K, I, J: Integer;
  Candidate: Int64;
begin
  N := Length(Distances);
  SetLength(Successors, N, N);
  // Na ścieżce o jednej krawędzi następnikiem jest sam cel.
  for I := 0 to N - 1 do
    for J := 0 to N - 1 do
      Successors[I, J] := J;
  for K := 0 to N - 1 do
  begin
    // Znamy już najlepsze ścieżki przez wierzchołki mniejsze niż K.
    if Distances[K, K] < 0 then
      Exit(False);
    for I := 0 to N - 1 do
      for J := 0 to N - 1 do
      begin
        if (Distances[I, K] = Inf) or (Distances[K, J] = Inf) then
          Continue;
        Candidate := Distances[I, K] + Distances[K, J];
        if Candidate < Distances[I, J] then
        begin
          Distances[I, J] := Candidate;
          Successors[I, J] := Successors[I, K];
        end;
      end;
  end;
  Result := True;
end;

// Cel musi być osiągalny ze źródła.
procedure PrintPath(const Successors: TSuccessors; Source, Target: Integer);
var
  V: Integer;
begin
  V := Source;
  while V <> Target do
  begin
    Write(V, ' ');
    V := Successors[V, Target];
  end;
  WriteLn(Target);
end;

procedure PrintDistances(const Distances: TDistances);
var
  I, J: Integer;
begin
  for I := 0 to High(Distances) do
  begin
    for J := 0 to High(Distances) do
    begin
      if J > 0 then
        Write(' ');
      if Distances[I, J] = Inf then
        Write('INF')
      else
        Write(Distances[I, J]);
    end;
    WriteLn;
  end;
end;

function ReadWeights: TDistances;
var
  N, M, I, U, V: Integer;
  Weight: Int64;
begin
  Read(N, M);
  Result := nil;
  SetLength(Result, N, N);
  for U := 0 to N - 1 do
    for V := 0 to N - 1 do
      if U <> V then
        Result[U, V] := Inf;
  for I := 1 to M do
  begin
    Read(U, V, Weight);
    if Weight < Result[U, V] then
      Result[U, V] := Weight;
  end;
end;

var
  Distances: TDistances;
  Successors: TSuccessors;
begin
  Distances := ReadWeights;

  if FloydWarshall(Distances, Successors) then
  begin
    PrintDistances(Distances);
    if Distances[0, High(Distances)] = Inf then
      WriteLn('BRAK')
    else
      PrintPath(Successors, 0, High(Distances));
  end
  else
    WriteLn('UJEMNY CYKL');
end.
