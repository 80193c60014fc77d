' Suma podzbioru: wybiera elementy, które dają dokładnie sumę S.
' Wejście: n i S, a potem n nieujemnych liczb całkowitych.
' Wyjście: TAK, a pod nim indeksy wybranych elementów, albo NIE.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    ' Zwraca rosnące indeksy elementów albo Nothing, gdy podzbioru nie ma.
    Function SolveSubsetSum(
        values As Integer(), target As Integer
    ) As List(Of Integer)
        Dim reachable(target) As Boolean
        ' Indeks elementu, który jako pierwszy pozwolił osiągnąć daną sumę.
        Dim reachedBy(target) As Integer
        reachable(0) = True
        For i As Integer = 0 To values.Length - 1
            ' Od największej sumy, żeby nie dodać tego elementu dwa razy.
            For s As Integer = target To values(i) Step -1
                If reachable(s - values(i)) AndAlso Not reachable(s) Then
                    reachable(s) = True
                    reachedBy(s) = i
                End If
            Next
        Next
        If Not reachable(target) Then
            Return Nothing
        End If

        Dim indexes As New List(Of Integer)
        Dim remaining As Integer = target
        While remaining > 0
            Dim index As Integer = reachedBy(remaining)
            indexes.Add(index)
            remaining -= values(index)
        End While
        indexes.Reverse()
        Return indexes
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim target As Integer = Integer.Parse(tokens(1))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(i + 2))
        Next

        Dim indexes As List(Of Integer) = SolveSubsetSum(values, target)

        If indexes Is Nothing Then
            Console.WriteLine("NIE")
        Else
            Console.WriteLine("TAK")
            Console.WriteLine(String.Join(" ", indexes))
        End If
    End Sub
End Module
