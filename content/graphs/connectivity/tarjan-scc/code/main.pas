// Algorytm Tarjana: wyznacza silnie spójne składowe jednym przeszukiwaniem.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  Unassigned = -1;

type
  TIntegers = array of Integer;
  TGraph = array of TIntegers;

// Zwraca liczbę składowych, a w Components numeruje je w kolejności zamykania.
function FindSccTarjan(const Graph: TGraph; out Components: TIntegers): Integer;
var
  // Nazwa Low należy do funkcji wbudowanej, stąd LowValues.
  EntryTimes, LowValues, Stack: TIntegers;
  Time, StackSize, Count, I: Integer;

  // Składową tworzy korzeń i wszystko, co leży na stosie nad nim.
  procedure CloseComponent(Root: Integer);
  begin
    repeat
      Dec(StackSize);
      Components[Stack[StackSize]] := Count;
    until Stack[StackSize] = Root;
    Inc(Count);
  end;

  procedure VisitVertex(U: Integer);
  var
    V: Integer;
  begin
    Inc(Time);
    EntryTimes[U] := Time;
    LowValues[U] := Time;
    Stack[StackSize] := U;
    Inc(StackSize);
    for V in Graph[U] do
      if EntryTimes[V] = 0 then
      begin
        VisitVertex(V);
        LowValues[U] := Min(LowValues[U], LowValues[V]);
      end
      else if Components[V] = Unassigned then
        // Odwiedzony wierzchołek bez składowej leży na stosie.
        LowValues[U] := Min(LowValues[U], EntryTimes[V]);
    if LowValues[U] = EntryTimes[U] then
      CloseComponent(U);
  end;

begin
  // SetLength zeruje tablicę, a zero oznacza wierzchołek nieodwiedzony.
  SetLength(EntryTimes, Length(Graph));
  SetLength(LowValues, Length(Graph));
  SetLength(Stack, Length(Graph));
  SetLength(Components, Length(Graph));
  for I := 0 to High(Graph) do
    Components[I] := Unassigned;
  Time := 0;
  StackSize := 0;
  Count := 0;
  for I := 0 to High(Graph) do
    if EntryTimes[I] = 0 then
      VisitVertex(I);
  Result := Count;
end;

var
  Graph: TGraph;
  Components: TIntegers;
  N, M, I, U, V, Count: Integer;
begin
  Read(N, M);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, V);
    Insert(V, Graph[U], Length(Graph[U]));
  end;

  Count := FindSccTarjan(Graph, Components);

  WriteLn(Count);
  for V := 0 to N - 1 do
  begin
    if V > 0 then
      Write(' ');
    Write(Components[V]);
  end;
  WriteLn;
end.
