' Wyszukiwanie idola: osoby znanej wszystkim, która sama nie zna nikogo.
' Wejście: n, a potem macierz n na n; 1 w wierszu i, kolumnie j: i zna j.
' Wyjście: numer idola (od zera) albo BRAK.
Option Strict On

Imports System

Module Program
    Function FindCelebrity(knows As Boolean(,)) As Integer?
        Dim candidate As Integer = 0
        For person As Integer = 1 To knows.GetUpperBound(0)
            ' Kandydat odpada, jeśli zna tę osobę; inaczej odpada ona.
            If knows(candidate, person) Then
                candidate = person
            End If
        Next
        ' Eliminacja wykluczyła pozostałych, ale nie potwierdziła kandydata.
        If IsCelebrity(knows, candidate) Then
            Return candidate
        End If
        Return Nothing
    End Function

    Private Function IsCelebrity(
        knows As Boolean(,), candidate As Integer
    ) As Boolean
        For person As Integer = 0 To knows.GetUpperBound(0)
            If person = candidate Then
                Continue For
            End If
            If knows(candidate, person) OrElse Not knows(person, candidate) Then
                Return False
            End If
        Next
        Return True
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim knows(count - 1, count - 1) As Boolean
        For i As Integer = 0 To count - 1
            For j As Integer = 0 To count - 1
                knows(i, j) = (tokens(1 + i * count + j) = "1")
            Next
        Next

        Dim celebrity As Integer? = FindCelebrity(knows)
        Console.WriteLine(If(celebrity.HasValue, celebrity.ToString(), "BRAK"))
    End Sub
End Module
