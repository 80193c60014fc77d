' Generowanie podzbiorów: za pomocą masek bitowych i rekurencyjnie.
' Wejście: n, a potem n liczb.
' Wyjście: podzbiory z pierwszej metody, pusty wiersz i podzbiory z drugiej.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Module Program
    ' Maska typu Integer wystarcza dla najwyżej 30 elementów.
    Sub GenerateSubsets(values As Integer(), visit As Action(Of Integer()))
        For mask As Integer = 0 To (1 << values.Length) - 1
            Dim subset As New List(Of Integer)()
            For i As Integer = 0 To values.Length - 1
                ' Bit o wadze 2^i mówi, czy bierzemy element o indeksie i.
                If (mask And (1 << i)) <> 0 Then
                    subset.Add(values(i))
                End If
            Next
            visit(subset.ToArray())
        Next
    End Sub

    Sub GenerateSubsetsRecursive(values As Integer(),
                                 visit As Action(Of Integer()))
        ExtendSubset(values, 0, New List(Of Integer)(), visit)
    End Sub

    Sub ExtendSubset(values As Integer(), index As Integer,
                     subset As List(Of Integer), visit As Action(Of Integer()))
        If index = values.Length Then
            ' Przekazujemy kopię, bo dalsze wywołania zmienią listę.
            visit(subset.ToArray())
            Return
        End If
        ExtendSubset(values, index + 1, subset, visit)
        subset.Add(values(index))
        ExtendSubset(values, index + 1, subset, visit)
        subset.RemoveAt(subset.Count - 1)
    End Sub

    Sub PrintSubset(subset As Integer())
        Console.WriteLine("{" & String.Join(", ", subset) & "}")
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim values(n - 1) As Integer
        For i As Integer = 0 To n - 1
            values(i) = Integer.Parse(tokens(i + 1))
        Next
        GenerateSubsets(values, AddressOf PrintSubset)
        Console.WriteLine()
        GenerateSubsetsRecursive(values, AddressOf PrintSubset)
    End Sub
End Module
