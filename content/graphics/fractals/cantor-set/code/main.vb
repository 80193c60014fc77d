' Zbiór Cantora: wyznacza odcinki stopnia n i bada przynależność ułamków.
' Wejście: stopień n i liczba k, a potem k ułamków p q z przedziału [0, 1].
' Wyjście: końce kawałków odcinka [0, 3^n], a potem k słów TAK lub NIE.
Option Strict On

Imports System

Module Program
    ' Długość musi być podzielna przez 3^n.
    Sub GenerateCantor(start As Integer, length As Integer, n As Integer,
                       onSegment As Action(Of Integer, Integer))
        If n = 0 Then
            onSegment(start, start + length)
            Return
        End If
        Dim third As Integer = length \ 3
        GenerateCantor(start, third, n - 1, onSegment)
        GenerateCantor(start + 2 * third, third, n - 1, onSegment)
    End Sub

    Function IsInCantorSet(p As Integer, q As Integer) As Boolean
        ' Licznik ma q + 1 możliwych wartości, więc później tylko się powtarza.
        For i As Integer = 0 To q
            p *= 3
            If q < p AndAlso p < 2 * q Then
                Return False
            End If
            If p >= 2 * q Then
                p -= 2 * q
            End If
        Next
        Return True
    End Function

    Sub PrintSegment(start As Integer, finish As Integer)
        Console.WriteLine($"{start} {finish}")
    End Sub

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim fractionCount As Integer = Integer.Parse(tokens(1))
        GenerateCantor(0, CInt(3 ^ n), n, AddressOf PrintSegment)
        For i As Integer = 1 To fractionCount
            Dim p As Integer = Integer.Parse(tokens(2 * i))
            Dim q As Integer = Integer.Parse(tokens(2 * i + 1))
            Console.WriteLine(If(IsInCantorSet(p, q), "TAK", "NIE"))
        Next
    End Sub
End Module
