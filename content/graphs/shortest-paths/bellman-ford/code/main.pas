// Algorytm Bellmana-Forda: najkrótsze ścieżki z s przy dowolnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
program Main;

{$mode objfpc}{$H+}

const
  Inf = High(Int64);
  None = -1;

type
  TEdge = record
    U, V: Integer;
    Weight: Int64;
  end;
  TDistances = array of Int64;
  TVertices = array of Integer;

// Zwraca False, gdy ze źródła da się dojść do ujemnego cyklu.
function BellmanFord(N: Integer; const Edges: array of TEdge; Source: Integer;
  out Distances: TDistances; out Previous: TVertices): Boolean;
var
  Edge: TEdge;
  V, Pass: Integer;
  Candidate: Int64;
  HasChanged: Boolean;
begin
  SetLength(Distances, N);
  SetLength(Previous, N);
  for V := 0 to N - 1 do
  begin
    Distances[V] := Inf;
    Previous[V] := None;
  end;
  Distances[Source] := 0;
  for Pass := 1 to N do
  begin
    HasChanged := False;
    for Edge in Edges do
    begin
      // Inf jest zwykłą liczbą, więc nie wolno dodać do niej wagi.
      if Distances[Edge.U] = Inf then
        Continue;
      Candidate := Distances[Edge.U] + Edge.Weight;
      if Candidate < Distances[Edge.V] then
      begin
        Distances[Edge.V] := Candidate;
        Previous[Edge.V] := Edge.U;
        HasChanged := True;
      end;
    end;
    if not HasChanged then
      Exit(True);
  end;
  // Bez ujemnego cyklu przebieg numer N niczego by nie poprawił.
  Result := False;
end;

// Cel musi być osiągalny ze źródła.
function RestorePath(const Previous: TVertices; Target: Integer): TVertices;
var
  Count, V, I: Integer;
begin
  Count := 0;
  V := Target;
  while V <> None do
  begin
    Inc(Count);
    V := Previous[V];
  end;
  Result := nil;
  SetLength(Result, Count);
  Result[Count - 1] := Target;
  for I := Count - 2 downto 0 do
    Result[I] := Previous[Result[I + 1]];
end;

procedure PrintPaths(const Distances: TDistances; const Previous: TVertices);
var
  V, Target: Integer;
begin
  Target := High(Distances);
  for V := 0 to Target do
  begin
    if V > 0 then
      Write(' ');
    if Distances[V] = Inf then
      Write('INF')
    else
      Write(Distances[V]);
  end;
  WriteLn;
  if Distances[Target] = Inf then
    WriteLn('BRAK')
  else
    for V in RestorePath(Previous, Target) do
      if V = Target then
        WriteLn(V)
      else
        Write(V, ' ');
end;

var
  Edges: array of TEdge;
  Distances: TDistances;
  Previous: TVertices;
  N, M, Source, I: Integer;
begin
  Read(N, M, Source);
  SetLength(Edges, M);
  for I := 0 to M - 1 do
    Read(Edges[I].U, Edges[I].V, Edges[I].Weight);

  if BellmanFord(N, Edges, Source, Distances, Previous) then
    PrintPaths(Distances, Previous)
  else
    WriteLn('UJEMNY CYKL');
end.
