' Wyszukiwanie lidera: znajduje wartość zajmującą ponad połowę ciągu.
' Wejście: n, a potem n liczb.
' Wyjście: lider albo BRAK.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    Function FindMajority(values As Integer()) As Integer?
        Dim candidate As Integer = 0
        ' Przeczytane liczby to pary różnych wartości i surplus kopii kandydata.
        Dim surplus As Integer = 0
        For Each value As Integer In values
            If surplus = 0 Then
                candidate = value
            End If
            surplus += If(value = candidate, 1, -1)
        Next

        ' Jakiś kandydat zostaje także wtedy, gdy lidera nie ma.
        Dim occurrenceCount = values.Count(Function(value) value = candidate)
        If occurrenceCount > values.Length \ 2 Then
            Return candidate
        End If
        Return Nothing
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(i + 1))
        Next

        Dim majority As Integer? = FindMajority(values)
        Console.WriteLine(If(majority.HasValue, majority.ToString(), "BRAK"))
    End Sub
End Module
