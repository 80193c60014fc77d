' AES: szyfruje i odszyfrowuje pojedyncze bloki. Kod służy do nauki.
' Wejście: klucz, q, a potem q poleceń `E blok` lub `D blok`.
' Wyjście: wynik każdego polecenia. Klucz i bloki są szesnastkowe.
Option Strict On

Imports System

NotInheritable Class Aes
    Private Const BlockSize As Integer = 16

    Private Shared ReadOnly Mix As Integer() = {2, 3, 1, 1}
    Private Shared ReadOnly InverseMix As Integer() = {14, 11, 13, 9}
    Private Shared ReadOnly Sbox(255) As Byte
    Private Shared ReadOnly InverseSbox(255) As Byte

    Private ReadOnly roundCount As Integer
    Private ReadOnly schedule As Byte()

    Shared Sub New()
        For value As Integer = 0 To 255
            Sbox(value) = ComputeSubstitute(value)
            InverseSbox(Sbox(value)) = CByte(value)
        Next
    End Sub

    Sub New(key As Byte())
        roundCount = key.Length \ 4 + 6
        schedule = New Byte(BlockSize * (roundCount + 1) - 1) {}
        ExpandKey(key)
    End Sub

    Function EncryptBlock(block As Byte()) As Byte()
        Dim state As Byte() = AddRoundKey(block, 0)
        For round As Integer = 1 To roundCount
            state = ShiftRows(SubstituteBytes(state, Sbox), 1)
            If round < roundCount Then
                state = MixColumns(state, Mix)
            End If
            state = AddRoundKey(state, round)
        Next
        Return state
    End Function

    Function DecryptBlock(block As Byte()) As Byte()
        Dim state As Byte() = block
        For round As Integer = roundCount To 1 Step -1
            state = AddRoundKey(state, round)
            If round < roundCount Then
                state = MixColumns(state, InverseMix)
            End If
            ' Trzy przesunięcia w lewo to jedno w prawo.
            state = SubstituteBytes(ShiftRows(state, 3), InverseSbox)
        Next
        Return AddRoundKey(state, 0)
    End Function

    Private Sub ExpandKey(key As Byte())
        key.CopyTo(schedule, 0)
        Dim roundConstant As Byte = 1
        For i As Integer = key.Length To schedule.Length - 1 Step 4
            Dim word(3) As Byte
            Array.Copy(schedule, i - 4, word, 0, 4)
            If i Mod key.Length = 0 Then
                Dim rotated As Byte() = {word(1), word(2), word(3), word(0)}
                word = SubstituteBytes(rotated, Sbox)
                word(0) = word(0) Xor roundConstant
                roundConstant = MultiplyBytes(roundConstant, 2)
            ElseIf key.Length = 32 AndAlso i Mod 32 = 16 Then
                ' Tylko AES-256 podstawia także w połowie długości klucza.
                word = SubstituteBytes(word, Sbox)
            End If
            For k As Integer = 0 To 3
                schedule(i + k) = schedule(i + k - key.Length) Xor word(k)
            Next
        Next
    End Sub

    Private Function AddRoundKey(state As Byte(), round As Integer) As Byte()
        Dim result(BlockSize - 1) As Byte
        For i As Integer = 0 To BlockSize - 1
            result(i) = state(i) Xor schedule(BlockSize * round + i)
        Next
        Return result
    End Function

    Private Shared Function SubstituteBytes(
            bytes As Byte(), table As Byte()) As Byte()
        Return Array.ConvertAll(bytes, Function(value) table(value))
    End Function

    ' Stan leży kolumnami, więc bajt i należy do wiersza i Mod 4.
    Private Shared Function ShiftRows(
            state As Byte(), shift As Integer) As Byte()
        Dim shifted(BlockSize - 1) As Byte
        For i As Integer = 0 To BlockSize - 1
            shifted(i) = state((i + 4 * shift * (i Mod 4)) Mod BlockSize)
        Next
        Return shifted
    End Function

    Private Shared Function MixColumns(
            state As Byte(), coefficients As Integer()) As Byte()
        Dim mixed(BlockSize - 1) As Byte
        For i As Integer = 0 To BlockSize - 1
            Dim columnStart As Integer = i - i Mod 4
            For k As Integer = 0 To 3
                Dim value As Byte = state(columnStart + (i + k) Mod 4)
                mixed(i) = mixed(i) Xor MultiplyBytes(value, coefficients(k))
            Next
        Next
        Return mixed
    End Function

    ' Mnoży w ciele GF(2^8): sumuje podwojenia a wskazane bitami b.
    Private Shared Function MultiplyBytes(a As Integer, b As Integer) As Byte
        Dim product As Integer = 0
        While b > 0
            If (b And 1) <> 0 Then
                product = product Xor a
            End If
            a <<= 1
            If a > &HFF Then
                a = a Xor &H11B
            End If
            b >>= 1
        End While
        Return CByte(product)
    End Function

    Private Shared Function ComputeSubstitute(value As Integer) As Byte
        ' Zero nie ma odwrotności, więc w jej miejsce bierzemy zero.
        Dim inverse As Integer = 0
        While value <> 0 AndAlso MultiplyBytes(value, inverse) <> 1
            inverse += 1
        End While
        Dim result As Integer = &H63
        For shift As Integer = 0 To 4
            result = result Xor ((inverse << shift) Or (inverse >> (8 - shift)))
        Next
        Return CByte(result And &HFF)
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim cipher As New Aes(Convert.FromHexString(tokens(0)))
        Dim commandCount As Integer = Integer.Parse(tokens(1))
        For i As Integer = 1 To commandCount
            Dim block As Byte() = Convert.FromHexString(tokens(2 * i + 1))
            If tokens(2 * i) = "E" Then
                block = cipher.EncryptBlock(block)
            Else
                block = cipher.DecryptBlock(block)
            End If
            Console.WriteLine(Convert.ToHexString(block).ToLowerInvariant())
        Next
    End Sub
End Module
