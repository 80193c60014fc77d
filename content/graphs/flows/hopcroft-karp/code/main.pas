// Algorytm Hopcrofta-Karpa: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a potem pary u v, każda w osobnym wierszu.
program Main;

{$mode objfpc}{$H+}

const
  Free = -1;
  Unreached = -1;

type
  TVertices = array of Integer;
  // Prawi sąsiedzi każdego lewego wierzchołka.
  TGraph = array of TVertices;

// Zapisuje w Partners pary prawych wierzchołków i zwraca liczbę par.
function HopcroftKarp(const Graph: TGraph; RightCount: Integer;
  out Partners: TVertices): Integer;
var
  Levels: array of Integer;
  IsMatched: array of Boolean;
  // Pierwsza warstwa, która ma wolnego sąsiada.
  LastLevel: Integer;

  function AssignLevels: Boolean;
  var
    Queue: TVertices;
    Head, Tail, U, V, Partner: Integer;
  begin
    SetLength(Queue, Length(Graph));
    Head := 0;
    Tail := 0;
    for U := 0 to High(Graph) do
      if IsMatched[U] then
        Levels[U] := Unreached
      else
      begin
        Levels[U] := 0;
        Queue[Tail] := U;
        Inc(Tail);
      end;
    while Head < Tail do
    begin
      U := Queue[Head];
      Inc(Head);
      for V in Graph[U] do
      begin
        Partner := Partners[V];
        if Partner = Free then
        begin
          LastLevel := Levels[U];
          Exit(True);
        end;
        if Levels[Partner] = Unreached then
        begin
          Levels[Partner] := Levels[U] + 1;
          Queue[Tail] := Partner;
          Inc(Tail);
        end;
      end;
    end;
    Result := False;
  end;

  function TryAugment(U: Integer): Boolean;
  var
    Level, V, Partner: Integer;
  begin
    Level := Levels[U];
    // Do każdego wierzchołka wchodzimy najwyżej raz na fazę.
    Levels[U] := Unreached;
    for V in Graph[U] do
    begin
      Partner := Partners[V];
      if (Partner = Free) or ((Level < LastLevel) and
        (Levels[Partner] = Level + 1) and TryAugment(Partner)) then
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
  SetLength(Levels, Length(Graph));
  SetLength(IsMatched, Length(Graph));
  SetLength(Partners, RightCount);
  for V := 0 to RightCount - 1 do
    Partners[V] := Free;
  Result := 0;
  while AssignLevels do
    for Root := 0 to High(Graph) do
      if not IsMatched[Root] and TryAugment(Root) then
      begin
        IsMatched[Root] := True;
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

  WriteLn(HopcroftKarp(Graph, RightCount, Partners));
  for V := 0 to RightCount - 1 do
    if Partners[V] <> Free then
      WriteLn(Partners[V], ' ', V);
end.
