// Wyszukiwanie idola: osoby znanej wszystkim, która sama nie zna nikogo.
// Wejście: n, a potem macierz n na n; 1 w wierszu i, kolumnie j: i zna j.
// Wyjście: numer idola (od zera) albo BRAK.
program Main;

{$mode objfpc}{$H+}

const
  NotFound = -1;

type
  TMatrix = array of array of Boolean;

function IsCelebrity(const Knows: TMatrix; Candidate: Integer): Boolean;
var
  Person: Integer;
begin
  for Person := 0 to High(Knows) do
    if Person <> Candidate then
      if Knows[Candidate, Person] or not Knows[Person, Candidate] then
        Exit(False);
  Result := True;
end;

function FindCelebrity(const Knows: TMatrix): Integer;
var
  Candidate, Person: Integer;
begin
  Candidate := 0;
  for Person := 1 to High(Knows) do
    // Kandydat odpada, jeśli zna tę osobę; inaczej odpada ona.
    if Knows[Candidate, Person] then
      Candidate := Person;
  // Eliminacja wykluczyła pozostałych, ale nie potwierdziła kandydata.
  if IsCelebrity(Knows, Candidate) then
    Result := Candidate
  else
    Result := NotFound;
end;

var
  Knows: TMatrix;
  Count, Answer, Celebrity, I, J: Integer;
begin
  Read(Count);
  SetLength(Knows, Count, Count);
  for I := 0 to Count - 1 do
    for J := 0 to Count - 1 do
    begin
      Read(Answer);
      Knows[I, J] := Answer = 1;
    end;

  Celebrity := FindCelebrity(Knows);
  if Celebrity = NotFound then
    WriteLn('BRAK')
  else
    WriteLn(Celebrity);
end.
