' Najmniejsza wspólna wielokrotność: oblicza NWW za pomocą NWD.
' Wejście: n, a potem n liczb całkowitych.
' Wyjście: NWW wszystkich liczb.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function ComputeGcd(a As Long, b As Long) As Long
        While b <> 0
            Dim remainder As Long = a Mod b
            a = b
            b = remainder
        End While
        Return Math.Abs(a)
    End Function

    Function ComputeLcm(a As Long, b As Long) As Long
        If a = 0 OrElse b = 0 Then
            Return 0
        End If
        ' Najpierw dzielimy, bo iloczyn a * b mógłby przepełnić typ.
        ' Nawias jest konieczny: operator \ ma niższy priorytet niż *.
        Return Math.Abs((a \ ComputeGcd(a, b)) * b)
    End Function

    Function ComputeLcmOfAll(values As Long()) As Long
        Dim result As Long = 1
        For Each value As Long In values
            result = ComputeLcm(result, value)
        Next
        Return result
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim values(count - 1) As Long
        For i As Integer = 0 To count - 1
            values(i) = Long.Parse(tokens(i + 1))
        Next
        Console.WriteLine(ComputeLcmOfAll(values))
    End Sub
End Module
