// Sprawdzanie dwudzielności: koloruje graf dwoma kolorami, idąc wszerz.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: TAK i kolory wierzchołków albo NIE i cykl nieparzysty.
program Main;

{$mode objfpc}{$H+}

const
  NoColor = -1;

type
  TIntegers = array of Integer;
  TGraph = array of TIntegers;

function RestoreCycle(const Parents: TIntegers; U, V: Integer): TIntegers;
var
  Left, Right, StepCount, I: Integer;
begin
  // Oba końce są tak samo daleko od startu, więc cofamy się równym krokiem.
  Left := U;
  Right := V;
  StepCount := 0;
  while Left <> Right do
  begin
    Left := Parents[Left];
    Right := Parents[Right];
    Inc(StepCount);
  end;
  // Znając długość cyklu, wypełniamy go od obu końców ku środkowi.
  Result := nil;
  SetLength(Result, 2 * StepCount + 1);
  for I := 0 to StepCount do
  begin
    Result[I] := U;
    Result[High(Result) - I] := V;
    U := Parents[U];
    V := Parents[V];
  end;
end;

// Dla grafu dwudzielnego wynik jest w Colors, dla pozostałych w OddCycle.
function CheckBipartite(const Graph: TGraph;
  out Colors, OddCycle: TIntegers): Boolean;
var
  Parents, Queue: TIntegers;
  Source, Head, Tail, U, V: Integer;
begin
  OddCycle := nil;
  SetLength(Colors, Length(Graph));
  SetLength(Parents, Length(Graph));
  SetLength(Queue, Length(Graph));
  for V := 0 to High(Graph) do
    Colors[V] := NoColor;
  for Source := 0 to High(Graph) do
  begin
    if Colors[Source] <> NoColor then
      Continue;
    // Pierwszy kolor w składowej jest dowolny, pozostałe są wymuszone.
    Colors[Source] := 0;
    Queue[0] := Source;
    Head := 0;
    Tail := 1;
    while Head < Tail do
    begin
      U := Queue[Head];
      Inc(Head);
      for V in Graph[U] do
        if Colors[V] = Colors[U] then
        begin
          OddCycle := RestoreCycle(Parents, U, V);
          Exit(False);
        end
        else if Colors[V] = NoColor then
        begin
          Colors[V] := 1 - Colors[U];
          Parents[V] := U;
          Queue[Tail] := V;
          Inc(Tail);
        end;
    end;
  end;
  Result := True;
end;

procedure PrintValues(const Values: TIntegers);
var
  I: Integer;
begin
  for I := 0 to High(Values) do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end;

var
  Graph: TGraph;
  Colors, OddCycle: TIntegers;
  N, M, I, U, V: Integer;
begin
  Read(N, M);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, V);
    Insert(V, Graph[U], Length(Graph[U]));
    Insert(U, Graph[V], Length(Graph[V]));
  end;

  if CheckBipartite(Graph, Colors, OddCycle) then
  begin
    WriteLn('TAK');
    PrintValues(Colors);
  end
  else
  begin
    WriteLn('NIE');
    PrintValues(OddCycle);
  end;
end.
