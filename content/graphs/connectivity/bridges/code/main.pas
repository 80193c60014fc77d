// Mosty: znajduje krawędzie, których usunięcie rozdziela ich końce.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba mostów i mosty w kolejności wczytania, po jednym w wierszu.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  NoEdge = -1;

type
  TEdge = record
    U, V: Integer;
  end;
  TEdges = array of TEdge;
  TIntegers = array of Integer;
  // Numery krawędzi wychodzących z każdego wierzchołka.
  TGraph = array of TIntegers;

function BuildGraph(N: Integer; const Edges: TEdges): TGraph;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, N);
  for I := 0 to High(Edges) do
  begin
    Insert(I, Result[Edges[I].U], Length(Result[Edges[I].U]));
    Insert(I, Result[Edges[I].V], Length(Result[Edges[I].V]));
  end;
end;

function FindBridges(N: Integer; const Edges: TEdges): TEdges;
var
  Graph: TGraph;
  // Nazwa Low należy do funkcji wbudowanej, stąd LowValues.
  EntryTimes, LowValues: TIntegers;
  IsBridge: array of Boolean;
  Time, BridgeCount, Root, I: Integer;

  procedure VisitVertex(U, ParentEdge: Integer);
  var
    Index, V: Integer;
  begin
    Inc(Time);
    EntryTimes[U] := Time;
    LowValues[U] := Time;
    for Index in Graph[U] do
    begin
      V := IfThen(Edges[Index].U = U, Edges[Index].V, Edges[Index].U);
      if EntryTimes[V] = 0 then
      begin
        VisitVertex(V, Index);
        LowValues[U] := Min(LowValues[U], LowValues[V]);
        // Most: z poddrzewa V nie ma objazdu do U ani wyżej.
        IsBridge[Index] := LowValues[V] > EntryTimes[U];
      end
      else if Index <> ParentEdge then
        // Druga krawędź do rodzica też jest objazdem.
        LowValues[U] := Min(LowValues[U], EntryTimes[V]);
    end;
  end;

begin
  Graph := BuildGraph(N, Edges);
  // SetLength zeruje tablicę, a zero oznacza wierzchołek nieodwiedzony.
  SetLength(EntryTimes, N);
  SetLength(LowValues, N);
  SetLength(IsBridge, Length(Edges));
  Time := 0;
  for Root := 0 to N - 1 do
    if EntryTimes[Root] = 0 then
      VisitVertex(Root, NoEdge);

  Result := nil;
  SetLength(Result, Length(Edges));
  BridgeCount := 0;
  for I := 0 to High(Edges) do
    if IsBridge[I] then
    begin
      Result[BridgeCount] := Edges[I];
      Inc(BridgeCount);
    end;
  SetLength(Result, BridgeCount);
end;

var
  Edges, Bridges: TEdges;
  Bridge: TEdge;
  N, M, I: Integer;
begin
  Read(N, M);
  SetLength(Edges, M);
  for I := 0 to M - 1 do
    Read(Edges[I].U, Edges[I].V);

  Bridges := FindBridges(N, Edges);

  WriteLn(Length(Bridges));
  for Bridge in Bridges do
    WriteLn(Bridge.U, ' ', Bridge.V);
end.
