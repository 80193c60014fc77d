// Spójne składowe: nadaje wspólny numer wierzchołkom połączonym ścieżką.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba składowych, składowe wierzchołków i rozmiary składowych.
program Main;

{$mode objfpc}{$H+}

const
  Unassigned = -1;

type
  TIntegers = array of Integer;
  TGraph = array of TIntegers;

// Components[V] to numer składowej wierzchołka V i zarazem indeks w Sizes.
procedure FindComponents(const Graph: TGraph; out Components, Sizes: TIntegers);
var
  Stack: TIntegers;
  ComponentCount, Vertex: Integer;

  // Oznacza składową i zwraca liczbę jej wierzchołków.
  function LabelComponent(Source, ComponentLabel: Integer): Integer;
  var
    Top, U, V: Integer;
  begin
    Components[Source] := ComponentLabel;
    Top := 0;
    Stack[Top] := Source;
    Result := 0;
    while Top >= 0 do
    begin
      U := Stack[Top];
      Dec(Top);
      Inc(Result);
      for V in Graph[U] do
        if Components[V] = Unassigned then
        begin
          // Numer nadajemy od razu, żeby V trafił na stos tylko raz.
          Components[V] := ComponentLabel;
          Inc(Top);
          Stack[Top] := V;
        end;
    end;
  end;

begin
  SetLength(Stack, Length(Graph));
  SetLength(Components, Length(Graph));
  SetLength(Sizes, Length(Graph));
  for Vertex := 0 to High(Graph) do
    Components[Vertex] := Unassigned;
  ComponentCount := 0;
  for Vertex := 0 to High(Graph) do
    if Components[Vertex] = Unassigned then
    begin
      Sizes[ComponentCount] := LabelComponent(Vertex, ComponentCount);
      Inc(ComponentCount);
    end;
  SetLength(Sizes, ComponentCount);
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
  Components, Sizes: TIntegers;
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

  FindComponents(Graph, Components, Sizes);

  WriteLn(Length(Sizes));
  PrintValues(Components);
  PrintValues(Sizes);
end.
