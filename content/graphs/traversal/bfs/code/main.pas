// Przeszukiwanie wszerz: najkrótsze ścieżki ze źródła s w grafie bez wag.
// Wejście: n, m i s, a potem m krawędzi nieskierowanych u v.
// Wyjście: kolejność, odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
program Main;

{$mode objfpc}{$H+}

const
  Inf = High(Integer);
  None = -1;

type
  TIntegers = array of Integer;
  TGraph = array of TIntegers;

procedure Bfs(const Graph: TGraph; Source: Integer;
  out Order, Distances, Previous: TIntegers);
var
  Head, Tail, U, V: Integer;
begin
  SetLength(Order, Length(Graph));
  SetLength(Distances, Length(Graph));
  SetLength(Previous, Length(Graph));
  for V := 0 to High(Graph) do
  begin
    Distances[V] := Inf;
    Previous[V] := None;
  end;
  Distances[Source] := 0;
  // Kolejką jest fragment tablicy Order od Head do Tail - 1.
  Order[0] := Source;
  Head := 0;
  Tail := 1;
  while Head < Tail do
  begin
    U := Order[Head];
    Inc(Head);
    for V in Graph[U] do
      if Distances[V] = Inf then
      begin
        // Oznaczamy V od razu, żeby trafił do kolejki tylko raz.
        Distances[V] := Distances[U] + 1;
        Previous[V] := U;
        Order[Tail] := V;
        Inc(Tail);
      end;
  end;
  SetLength(Order, Tail);
end;

// Cel musi leżeć w skończonej odległości Distance od źródła.
function RestorePath(const Previous: TIntegers;
  Target, Distance: Integer): TIntegers;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Distance + 1);
  Result[Distance] := Target;
  for I := Distance downto 1 do
    Result[I - 1] := Previous[Result[I]];
end;

procedure PrintValues(const Values: TIntegers);
var
  I: Integer;
begin
  for I := 0 to High(Values) do
  begin
    if I > 0 then
      Write(' ');
    if Values[I] = Inf then
      Write('INF')
    else
      Write(Values[I]);
  end;
  WriteLn;
end;

var
  Graph: TGraph;
  Order, Distances, Previous: TIntegers;
  N, M, Source, I, U, V: Integer;
begin
  Read(N, M, Source);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, V);
    Insert(V, Graph[U], Length(Graph[U]));
    Insert(U, Graph[V], Length(Graph[V]));
  end;

  Bfs(Graph, Source, Order, Distances, Previous);

  PrintValues(Order);
  PrintValues(Distances);
  if Distances[N - 1] = Inf then
    WriteLn('BRAK')
  else
    PrintValues(RestorePath(Previous, N - 1, Distances[N - 1]));
end.
