// Cykl Hamiltona: przeszukiwanie z nawrotami w grafie nieskierowanym.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: n + 1 kolejnych wierzchołków cyklu albo BRAK.
program Main;

{$mode objfpc}{$H+}

type
  TIntegers = array of Integer;
  TMatrix = array of array of Boolean;

// Zwraca pustą tablicę, gdy cyklu nie ma.
function FindHamiltonCycle(const Adjacent: TMatrix): TIntegers;
var
  N: Integer;
  Path: TIntegers;
  OnPath: array of Boolean;

  // Stawia U na pozycji Depth i próbuje dokończyć cykl.
  function ExtendPath(U, Depth: Integer): Boolean;
  var
    V: Integer;
  begin
    Path[Depth] := U;
    OnPath[U] := True;
    if (Depth = N - 1) and Adjacent[U, 0] then
      Exit(True);
    for V := 0 to N - 1 do
      if Adjacent[U, V] and not OnPath[V] and ExtendPath(V, Depth + 1) then
        Exit(True);
    // Nawrót: U może się jeszcze przydać w innym miejscu ścieżki.
    OnPath[U] := False;
    Result := False;
  end;

begin
  N := Length(Adjacent);
  SetLength(Path, N + 1);
  SetLength(OnPath, N);
  // Przejście tam i z powrotem jedną krawędzią nie jest cyklem.
  if (N < 3) or not ExtendPath(0, 0) then
    Exit(nil);
  Path[N] := 0;
  Result := Path;
end;

var
  Adjacent: TMatrix;
  Cycle: TIntegers;
  N, M, I, U, V: Integer;
begin
  Read(N, M);
  SetLength(Adjacent, N, N);
  for I := 1 to M do
  begin
    Read(U, V);
    Adjacent[U, V] := True;
    Adjacent[V, U] := True;
  end;

  Cycle := FindHamiltonCycle(Adjacent);

  if Cycle = nil then
    WriteLn('BRAK')
  else
  begin
    for I := 0 to N - 1 do
      Write(Cycle[I], ' ');
    WriteLn(Cycle[N]);
  end;
end.
