// Algorytm Kuhna: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a pod nią para każdego prawego wierzchołka lub -1.
program Main;

{$mode objfpc}{$H+}

const
  Free = -1;

type
  TVertices = array of Integer;
  // Prawi sąsiedzi każdego lewego wierzchołka.
  TGraph = array of TVertices;

// Zapisuje w Partners pary prawych wierzchołków i zwraca liczbę par.
function FindMaximumMatching(const Graph: TGraph; RightCount: Integer;
  out Partners: TVertices): Integer;
var
  Visited: array of Boolean;

  function TryAugment(U: Integer): Boolean;
  var
    V: Integer;
  begin
    for V in Graph[U] do
      if not Visited[V] then
      begin
        Visited[V] := True;
        // Zajęte V dostaniemy, jeśli jego para znajdzie inne miejsce.
        if (Partners[V] = Free) or TryAugment(Partners[V]) then
        begin
          Partners[V] := U;
          Exit(True);
        end;
      end;
    Result := False;
  end;

var
  Root, V: Integer;
begin
  SetLength(Visited, RightCount);
  SetLength(Partners, RightCount);
  for V := 0 to RightCount - 1 do
    Partners[V] := Free;
  Result := 0;
  for Root := 0 to High(Graph) do
  begin
    for V := 0 to RightCount - 1 do
      Visited[V] := False;
    if TryAugment(Root) then
      Inc(Result);
  end;
end;

var
  Graph: TGraph;
  Partners: TVertices;
  LeftCount, RightCount, M, I, U, V: Integer;
begin
  Read(LeftCount, RightCount, M);
  SetLength(Graph, LeftCount);
  for I := 1 to M do
  begin
    Read(U, V);
    Insert(V, Graph[U], Length(Graph[U]));
  end;

  WriteLn(FindMaximumMatching(Graph, RightCount, Partners));
  for V := 0 to RightCount - 1 do
  begin
    if V > 0 then
      Write(' ');
    Write(Partners[V]);
  end;
  WriteLn;
end.
