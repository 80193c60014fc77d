// Algorytm Edmondsa-Karpa: maksymalny przepływ i minimalny przekrój sieci.
// Wejście: n, m, źródło s i ujście t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią strona przekroju zawierająca źródło.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  None = -1;

type
  TIndexes = array of Integer;
  TEdge = record
    Target: Integer;
    Residual: Int64;
  end;
  TNetwork = record
    Adjacency: array of TIndexes;
    // Krawędzie leżą parami: przeciwna do E ma numer E xor 1.
    Edges: array of TEdge;
    EdgeCount: Integer;
  end;

function CreateNetwork(VertexCount: Integer): TNetwork;
begin
  Result := Default(TNetwork);
  SetLength(Result.Adjacency, VertexCount);
end;

procedure AddEdge(var Network: TNetwork; U, V: Integer; Capacity: Int64);
var
  E: Integer;
begin
  E := Network.EdgeCount;
  Inc(Network.EdgeCount, 2);
  if Network.EdgeCount > Length(Network.Edges) then
    SetLength(Network.Edges, 2 * Network.EdgeCount);
  Network.Edges[E].Target := V;
  Network.Edges[E].Residual := Capacity;
  Network.Edges[E + 1].Target := U;
  Network.Edges[E + 1].Residual := 0;
  Insert(E, Network.Adjacency[U], Length(Network.Adjacency[U]));
  Insert(E + 1, Network.Adjacency[V], Length(Network.Adjacency[V]));
end;

// BFS: którą krawędzią dotarliśmy do każdego wierzchołka.
function FindParentEdges(const Network: TNetwork; Source: Integer): TIndexes;
var
  Queue: TIndexes;
  Head, Tail, E, V: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Network.Adjacency));
  for V := 0 to High(Result) do
    Result[V] := None;
  SetLength(Queue, Length(Network.Adjacency));
  Queue[0] := Source;
  Head := 0;
  Tail := 1;
  while Head < Tail do
  begin
    for E in Network.Adjacency[Queue[Head]] do
    begin
      V := Network.Edges[E].Target;
      if (Network.Edges[E].Residual > 0) and (V <> Source) and
        (Result[V] = None) then
      begin
        Result[V] := E;
        Queue[Tail] := V;
        Inc(Tail);
      end;
    end;
    Inc(Head);
  end;
end;

// Powiększa przepływ wzdłuż ścieżki do ujścia i zwraca przyrost.
function AugmentPath(var Network: TNetwork; const ParentEdges: TIndexes;
  Sink: Integer): Int64;
var
  E: Integer;
begin
  Result := High(Int64);
  E := ParentEdges[Sink];
  while E <> None do
  begin
    Result := Min(Result, Network.Edges[E].Residual);
    E := ParentEdges[Network.Edges[E xor 1].Target];
  end;
  E := ParentEdges[Sink];
  while E <> None do
  begin
    Dec(Network.Edges[E].Residual, Result);
    Inc(Network.Edges[E xor 1].Residual, Result);
    E := ParentEdges[Network.Edges[E xor 1].Target];
  end;
end;

function EdmondsKarp(var Network: TNetwork; Source, Sink: Integer;
  out SourceSide: TIndexes): Int64;
var
  ParentEdges: TIndexes;
  V: Integer;
begin
  Result := 0;
  ParentEdges := FindParentEdges(Network, Source);
  while ParentEdges[Sink] <> None do
  begin
    Inc(Result, AugmentPath(Network, ParentEdges, Sink));
    ParentEdges := FindParentEdges(Network, Source);
  end;
  // Ostatnie, nieudane przeszukiwanie wyznacza minimalny przekrój.
  SourceSide := nil;
  for V := 0 to High(ParentEdges) do
    if (V = Source) or (ParentEdges[V] <> None) then
      Insert(V, SourceSide, Length(SourceSide));
end;

var
  Network: TNetwork;
  SourceSide: TIndexes;
  N, M, Source, Sink, I, U, V: Integer;
  Capacity: Int64;
begin
  Read(N, M, Source, Sink);
  Network := CreateNetwork(N);
  for I := 1 to M do
  begin
    Read(U, V, Capacity);
    AddEdge(Network, U, V, Capacity);
  end;

  WriteLn(EdmondsKarp(Network, Source, Sink, SourceSide));
  Write(SourceSide[0]);
  for I := 1 to High(SourceSide) do
    Write(' ', SourceSide[I]);
  WriteLn;
end.
